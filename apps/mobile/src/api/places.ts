import { listCountries, searchPlaces } from '@swapshelf/contracts/places';
import { useQuery } from '@tanstack/react-query';
import { call } from './client';

const AN_HOUR = 60 * 60_000;

export const useCountries = () =>
  useQuery({
    queryKey: ['places', 'countries'],
    queryFn: ({ signal }) => call(listCountries, { signal }),
    staleTime: AN_HOUR,
  });

export const usePlaceSearch = (country: string, q: string) =>
  useQuery({
    queryKey: ['places', country, q],
    queryFn: ({ signal }) => call(searchPlaces, { query: { country, q }, signal }),
    enabled: q !== '',
    staleTime: AN_HOUR,
  });
