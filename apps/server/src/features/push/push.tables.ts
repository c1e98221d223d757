import type { Generated } from 'kysely';

declare module '../../platform/db/database.ts' {
  interface Tables {
    push_devices: { token: string; member_id: string; seen_at: Date };
    push_outbox: {
      id: Generated<string>;
      token: string;
      title: string;
      body: string;
      path: string;
      about: string[];
      queued_at: Date;
      due_at: Date;
    };
    push_tickets: { id: string; token: string; sent_at: Date };
  }
}
