import type { Page } from '@swapshelf/contracts/fields';

/** Spread into `useInfiniteQuery` for any route that answers `{items, nextCursor}`. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>) => page.nextCursor ?? undefined,
};
