import { sql } from 'kysely';

/** A value for a `jsonb` column. It travels as text because the two drivers encode JSON differently. */
export const jsonb = <Value>(value: Value) => sql<Value>`${JSON.stringify(value)}::text::jsonb`;
