import { listOwnGameRequests, requestGame } from '@swapshelf/contracts/curation';
import type { Sent } from '@swapshelf/contracts/endpoint';
import { useMutation, useQuery } from '@tanstack/react-query';
import { call } from './client';
import { queryClient } from './query-client';
import { useSession } from './session';

const queryKey = ['game-requests'];

export function useOwnGameRequests() {
  const { status } = useSession();
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => call(listOwnGameRequests, { signal }),
    enabled: status === 'signedIn',
    staleTime: 0,
  });
}

export const useRequestGame = () =>
  useMutation({
    mutationFn: (body: Sent<typeof requestGame, 'body'>) => call(requestGame, { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
