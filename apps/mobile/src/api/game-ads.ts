import { browseAds } from '@swapshelf/contracts/browse';
import { useInfiniteQuery } from '@tanstack/react-query';
import { call } from './client';
import { byCursor } from './paging';
import type { Release } from './prices';

export const useCheapestAds = ({ gameId, platformId: platform }: Release) =>
  useInfiniteQuery({
    queryKey: ['ads', 'cheapest', gameId, platform],
    queryFn: ({ pageParam: cursor, signal }) =>
      call(browseAds, { query: { gameId, platform, sort: 'cheapest', cursor }, signal }),
    ...byCursor,
  });
