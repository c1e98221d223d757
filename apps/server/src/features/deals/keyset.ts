export type { Keyset } from '../../platform/cursor.ts';
