import * as z from 'zod';
import { endpoint } from './endpoint.ts';
import { timestamp } from './fields.ts';

const mailStatus = z.object({
  /** Set while mail to the member's sign-in address does not get through, with the reason. */
  block: z
    .object({ cause: z.enum(['bounce', 'complaint', 'unsubscribe']), since: timestamp })
    .nullable(),
});
export type MailStatus = z.infer<typeof mailStatus>;

export const getMailStatus = endpoint({
  method: 'GET',
  path: '/me/mail',
  access: 'member',
  summary: 'Whether mail reaches my address',
  response: mailStatus,
});

export const unblockMail = endpoint({
  method: 'DELETE',
  path: '/me/mail/block',
  access: 'member',
  summary: 'Write to my address again after a bounce or a complaint',
});

// In a body and never in a path, where proxies would log it.
const device = z.object({
  token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/),
});

export const addPushDevice = endpoint({
  method: 'POST',
  path: '/me/push-devices',
  access: 'member',
  summary: 'Send my notifications to this device, by its Expo push token',
  body: device,
});

export const removePushDevice = endpoint({
  method: 'POST',
  path: '/push-devices/remove',
  // A device must be able to stop its notifications after signing out. The token is the proof.
  access: 'public',
  summary: 'Stop notifications to this device',
  body: device,
});
