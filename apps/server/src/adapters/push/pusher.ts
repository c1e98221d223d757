export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** The screen that a tap opens, as a path of the web app. */
  path: string;
}

export type PushTicket =
  { outcome: 'accepted'; id: string } | { outcome: 'dead' } | { outcome: 'refused'; cause: string };

export const PUSH_BATCH = 100;

export interface Pusher {
  /** At most `PUSH_BATCH` messages; one ticket for each, in order. Throws when none was taken. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** The receipts that are ready, by ticket id. */
  receipts(ticketIds: string[]): Promise<Map<string, PushTicket>>;
}
