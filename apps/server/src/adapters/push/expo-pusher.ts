import type { ExpoPushErrorReceipt } from 'expo-server-sdk';
import * as z from 'zod';
import type { Pusher, PushMessage, PushTicket } from './pusher.ts';

/** One token from another Expo project, such as a development build's, fails a whole request. */
const mixedProjects = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

// Expo's own message quotes the token, so only the error's name is passed on.
const failure = ({ details }: ExpoPushErrorReceipt): PushTicket =>
  details?.error === 'DeviceNotRegistered'
    ? { outcome: 'dead' }
    : { outcome: 'refused', cause: details?.error ?? 'no reason given' };

export async function createExpoPusher(accessToken?: string): Promise<Pusher> {
  // Loaded late: the SDK reads its address from EXPO_BASE_URL once, on import.
  const { Expo } = await import('expo-server-sdk');
  const expo = new Expo({ accessToken });

  async function sendTogether(messages: PushMessage[]): Promise<PushTicket[]> {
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
  }

  async function sendByProject(messages: PushMessage[], tokenGroups: string[][]) {
    const tickets = new Map<PushMessage, PushTicket | undefined>();
    for (const tokens of tokenGroups) {
      const group = messages.filter(({ token }) => tokens.includes(token));
      const answers = await sendTogether(group).catch(() => []);
      group.forEach((message, index) => tickets.set(message, answers[index]));
    }
    const refused: PushTicket = { outcome: 'refused', cause: 'Expo refused the token’s project' };
    return messages.map((message) => tickets.get(message) ?? refused);
  }

  return {
    send: (messages) =>
      sendTogether(messages).catch((error: unknown) => {
        const tokensByProject = mixedProjects.safeParse(error).data?.details;
        if (!tokensByProject) throw error;
        return sendByProject(messages, Object.values(tokensByProject));
      }),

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
