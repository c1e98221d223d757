import type { PlatformId } from '@swapshelf/contracts/platforms';
import { getGamePrices } from '@swapshelf/contracts/prices';
import { useQuery } from '@tanstack/react-query';
import { call } from './client';

export interface Release {
  gameId: string;
  /** Left out for all platforms together. */
  platformId?: PlatformId;
}

export const usePrices = ({ gameId, platformId }: Release) =>
  useQuery({
    queryKey: ['ads', 'prices', gameId, platformId],
    queryFn: ({ signal }) =>
      call(getGamePrices, { params: { id: gameId }, query: { platform: platformId }, signal }),
  });
