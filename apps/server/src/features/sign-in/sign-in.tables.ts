import type { Generated, Selectable } from 'kysely';

interface UsersTable {
  subject: string;
  email: string;
  confirmed: Generated<boolean>;
  created_at: Date;
}
export type User = Selectable<UsersTable>;

/** What a Cognito `Session` is waiting for. */
export type Step = 'sign_up' | 'confirmed' | 'select' | 'sign_in';

interface SessionsTable {
  id: string;
  subject: string;
  generation: Generated<number>;
  signed_in_at: Date;
  refreshed_at: Date;
}
export type DeviceSession = Selectable<SessionsTable>;

declare module '../../platform/db/database.ts' {
  interface Tables {
    sign_in_users: UsersTable;
    sign_in_challenges: {
      session_hash: string;
      subject: string;
      step: Step;
      code_hash: string | null;
      attempts: Generated<number>;
      expires_at: Date;
    };
    sign_in_sessions: SessionsTable;
  }
}
