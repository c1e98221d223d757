import { getAd, getAdGame } from '@swapshelf/contracts/ads';
import { useQuery } from '@tanstack/react-query';
import { call } from './client';
import { useOrigin } from './origin';
import { useSession } from './session';

interface Viewer {
  origin?: ReturnType<typeof useOrigin>;
  memberId: string | null;
}

export const adDetailKey = (id: string, viewer: Viewer) => ['ads', 'detail', id, viewer];

/** An ad as this viewer sees it, with its distance. */
export function useAdDetail(id: string) {
  const origin = useOrigin();
  const memberId = useSession((session) => session.memberId);
  return useQuery({
    queryKey: adDetailKey(id, { origin, memberId }),
    queryFn: ({ signal }) => call(getAd, { params: { id }, query: origin, signal }),
    placeholderData: (previous) => (previous?.id === id ? previous : undefined),
    staleTime: 0,
  });
}

export const useGameOfAd = (id: string) =>
  useQuery({
    queryKey: ['ads', 'game-of', id],
    queryFn: ({ signal }) => call(getAdGame, { params: { id }, signal }),
  });
