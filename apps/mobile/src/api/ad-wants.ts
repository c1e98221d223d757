import { getAdWants } from '@swapshelf/contracts/swaps';
import { useQuery } from '@tanstack/react-query';
import { call } from './client';

export const useAdWants = (id: string, enabled: boolean) =>
  useQuery({
    queryKey: ['ads', 'wants', id],
    queryFn: ({ signal }) => call(getAdWants, { params: { id }, signal }),
    enabled,
  });
