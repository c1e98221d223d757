import { createStoredList } from './stored-list';

export interface OutgoingMessage {
  /** The server keeps one message per id, however often it is sent. */
  clientId: string;
  threadId: string;
  body: string;
  /** Why the server refused it. It then waits for its author to try again or discard it. */
  refusal?: string;
}

export const outbox = createStoredList<OutgoingMessage>('outbox');

/** The ids of offers that were declined on this device, and not yet on the server. */
export const heldDeclines = createStoredList<string>('held-declines');

/** What one member left unsent must never go out in the name of the next. */
export async function forgetUnsent() {
  await Promise.all([outbox.change(() => []), heldDeclines.change(() => [])]);
}
