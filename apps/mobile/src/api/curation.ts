import * as contract from '@swapshelf/contracts/curation';
import type { Game } from '@swapshelf/contracts/games';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { bytesOf } from './base64';
import { call } from './client';
import { gamesKey } from './games';
import { byCursor } from './paging';
import { queryClient } from './query-client';

const requestsKey = ['curation', 'requests'];
const importsKey = ['curation', 'imports'];
const POLL_MS = 1000;

const refresh = (queryKey: string[]) => queryClient.invalidateQueries({ queryKey });

function gameChanged(game: Game) {
  // Titles and covers show on every screen.
  void queryClient.invalidateQueries();
  queryClient.setQueryData([...gamesKey, 'detail', game.id], game);
}

export const useRequestQueue = () =>
  useInfiniteQuery({
    queryKey: requestsKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      call(contract.listGameRequests, { query: { cursor }, signal }),
    staleTime: 0,
    ...byCursor,
  });

type Answer = { gameId: string } | { reason: string };

export const useAnswerRequest = (id: string) =>
  useMutation({
    mutationFn: (body: Answer) =>
      'gameId' in body
        ? call(contract.fulfilGameRequest, { params: { id }, body })
        : call(contract.declineGameRequest, { params: { id }, body }),
    onSettled: () => void refresh(requestsKey),
  });

export const useSaveGame = ({ id, requestId }: { id?: string; requestId?: string }) =>
  useMutation({
    mutationFn: ({
      content,
      changes,
    }: {
      content: contract.GameContent;
      changes: Partial<contract.GameContent>;
    }) =>
      id
        ? call(contract.editGame, { params: { id }, body: changes })
        : call(contract.addGame, { body: { ...content, requestId } }),
    onSuccess: gameChanged,
    meta: { silent: true },
  });

export const useMergeGame = (id: string) =>
  useMutation({
    mutationFn: (intoId: string) => call(contract.mergeGame, { params: { id }, body: { intoId } }),
    onSuccess: gameChanged,
  });

export const uploadArt = (jpegBase64: string) =>
  call(contract.uploadArt, { body: bytesOf(jpegBase64) });

export const isBusy = ({ status }: contract.CatalogueImport) =>
  status === 'checking' || status === 'importing';

export const useCatalogueImports = () =>
  useQuery({
    queryKey: importsKey,
    queryFn: ({ signal }) => call(contract.listCatalogueImports, { signal }),
    refetchInterval: ({ state }) => (state.data?.items.some(isBusy) ? POLL_MS : false),
    staleTime: 0,
  });

export const useUploadCatalogue = () =>
  useMutation({
    mutationFn: ({ name, bytes }: { name: string; bytes: Uint8Array<ArrayBuffer> }) =>
      call(contract.uploadCatalogue, { query: { name }, body: bytes }),
    onSuccess: () => refresh(importsKey),
  });

export const useConfirmImport = (id: string) =>
  useMutation({
    mutationFn: (skipBadRows: boolean) =>
      call(contract.confirmCatalogueImport, { params: { id }, body: { skipBadRows } }),
    onSettled: () => refresh(importsKey),
  });
