import { sql } from 'kysely';

/** A value for a `jsonb` column. It travels as text because the two drivers encode JSON differently. */
export const jsonb = <Value>(value: Value) => sql<Value>`${JSON.stringify(value)}::text::jsonb`;

/** `column = any(list)` takes one parameter however long the list is, and allows an empty one. */
export const anyOf = (texts: readonly string[]) =>
  sql<string>`any(array(select jsonb_array_elements_text(${jsonb(texts)})))`;
