import type { ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { Pusher, PushTicket } from './pusher.ts';

// Expo's own message quotes the token, so only the error's name is passed on.
const failure = ({ details }: ExpoPushErrorReceipt): PushTicket =>
  details?.error === 'DeviceNotRegistered'
    ? { outcome: 'dead' }
    : { outcome: 'refused', cause: details?.error ?? 'no reason given' };

export async function createExpoPusher(accessToken?: string): Promise<Pusher> {
  // Loaded late: the SDK reads its address from EXPO_BASE_URL once, on import.
  const { Expo } = await import('expo-server-sdk');
  const expo = new Expo({ accessToken });

  return {
    async send(messages) {
      const tickets = await expo.sendPushNotificationsAsync(
        messages.map(({ token, title, body, path }) => ({
          to: token,
          title,
          body,
          data: { path },
          sound: 'default',
          priority: 'high',
          channelId: 'default',
        })),
      );
      return tickets.map((ticket) =>
        ticket.status === 'ok' ? { outcome: 'accepted', id: ticket.id } : failure(ticket),
      );
    },

    async receipts(ticketIds) {
      const receipts = await expo.getPushNotificationReceiptsAsync(ticketIds);
      return new Map(
        Object.entries(receipts).map(([id, receipt]) => [
          id,
          receipt.status === 'ok' ? { outcome: 'accepted', id } : failure(receipt),
        ]),
      );
    },
  };
}
