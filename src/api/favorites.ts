import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { readBody } from './client';
import {
  createFavorite,
  deleteFavorite,
  type FavoriteResponse,
  listFavorites,
  type OrderLineRequest,
  renameFavorite,
  type ReorderResponse,
  repriceFavorite,
  repriceOrder,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';
import { invalidateResources } from './query-client';

export type FavoriteNameMutation = UseMutationResult<FavoriteResponse, Error, { name: string }>;

export type ReorderSource = { favoriteId: string } | { orderId: string };

function invalidateFavorites(): void {
  invalidateResources('favorites');
}

export function useFavoritesQuery(): PagedQuery<FavoriteResponse> {
  return usePagedQuery({
    queryKey: ['favorites'],
    fetchPage: (cursor, signal) => listFavorites({ query: { cursor }, signal }),
  });
}

export function useCreateFavoriteMutation(lines: OrderLineRequest[]): FavoriteNameMutation {
  return useMutation({
    mutationFn: ({ name }) => readBody(createFavorite({ body: { name, lines } })),
    onSettled: invalidateFavorites,
  });
}

export function useRenameFavoriteMutation(favoriteId: string): FavoriteNameMutation {
  return useMutation({
    mutationFn: (body) => readBody(renameFavorite({ path: { favorite_id: favoriteId }, body })),
    onSettled: invalidateFavorites,
  });
}

export function useDeleteFavoriteMutation(favoriteId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => readBody(deleteFavorite({ path: { favorite_id: favoriteId } })),
    onSettled: invalidateFavorites,
  });
}

/** Reads the lines of `source` at today's prices. It is a mutation so that the result is never cached. */
export function useRepriceMutation(source: ReorderSource): UseMutationResult<ReorderResponse, Error, void> {
  return useMutation({
    mutationFn: () =>
      'favoriteId' in source
        ? readBody(repriceFavorite({ path: { favorite_id: source.favoriteId } }))
        : readBody(repriceOrder({ path: { order_id: source.orderId } })),
  });
}
