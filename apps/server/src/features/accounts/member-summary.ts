import type { MemberSummary } from '@swapshelf/contracts/accounts';
import type { MemberRow } from './accounts.tables.ts';

export const toMemberSummary = (
  member: Pick<MemberRow, 'id' | 'display_name' | 'town' | 'status'>,
): MemberSummary =>
  member.status === 'deleted'
    ? { id: member.id, displayName: null, town: null }
    : { id: member.id, displayName: member.display_name, town: member.town };

export const contactAddressOf = (member: Pick<MemberRow, 'email' | 'contact_email'>) =>
  member.contact_email ?? member.email;
