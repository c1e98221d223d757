import { getConfig } from '@swapshelf/contracts/site-config';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { call } from './client';
import { keptOffline } from './query-client';

export const siteConfigQuery = queryOptions({
  queryKey: ['config'],
  queryFn: () => call(getConfig),
  ...keptOffline,
});

export const useSiteConfig = () => useQuery(siteConfigQuery).data;
