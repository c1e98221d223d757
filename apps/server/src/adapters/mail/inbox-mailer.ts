import type { Db } from '../../platform/db/database.ts';
import { newId } from '../../platform/ids.ts';
import type { Clock } from '../clock.ts';
import type { Mailer } from './mailer.ts';

const SHOWN = 500;
const KEPT = 20_000;

export type Inbox = ReturnType<typeof createInbox>;

/** The web inbox. It lives in the database, so every server shows what any worker sent. */
export function createInbox(db: Db, clock: Clock) {
  const newestFirst = db.selectFrom('dev_inbox').orderBy('id', 'desc');
  return {
    /** Keeps each mail, or with a real mailer a copy of each that it accepts. */
    mailer: (real?: Mailer): Mailer => ({
      ...real,
      async send(mail) {
        const handover = (await real?.send(mail)) ?? { outcome: 'accepted' };
        if (handover.outcome !== 'accepted') return handover;
        const { to: address, subject, text, html, about } = mail;
        const headers = JSON.stringify({ 'Message-Id': `<${mail.id}@localhost>`, ...mail.headers });
        const copy = { address, subject, text, html, headers, about, received_at: clock.now() };
        await db
          .insertInto('dev_inbox')
          .values({ id: newId(), ...copy })
          .execute();
        return handover;
      },
    }),

    list: (address?: string) =>
      newestFirst
        .select(['id', 'address as to', 'subject', 'text', 'html', 'headers'])
        .$if(address !== undefined, (query) => query.where('address', '=', address ?? ''))
        .limit(SHOWN)
        .execute(),

    find: (id: string) => newestFirst.select('html').where('id', '=', id).executeTakeFirst(),

    trim: () =>
      db
        .deleteFrom('dev_inbox')
        .where('id', '<=', newestFirst.select('id').offset(KEPT).limit(1))
        .execute(),
  };
}
