import { create } from 'zustand';

interface Session {
  status: 'loading' | 'signedOut' | 'signedIn';
  memberId: string | null;
  isModerator: boolean;
}

export const useSession = create<Session>(() => ({
  status: 'signedOut',
  memberId: null,
  isModerator: false,
}));

export function getIdToken(_options: { refresh?: boolean } = {}): Promise<string | null> {
  return Promise.resolve(null);
}
