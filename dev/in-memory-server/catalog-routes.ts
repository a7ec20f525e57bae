import type { ItemFacetsResponse, ItemSearchPage } from '@/api/generated';
import { Router } from 'express';

import { HOME_STORE } from './records';
import { buildPage, type ServerState } from './state';

export function createCatalogRoutes(state: ServerState): Router {
  return Router()
    .get('/stores', (_request, response) => response.json(buildPage([HOME_STORE])))
    .get('/items', (request, response) => {
      const searchText = String(request.query.q ?? '').toLowerCase();
      const items = state.items.filter((item) => item.name.toLowerCase().includes(searchText));
      response.json({ ...buildPage(items), correctedQuery: null } satisfies ItemSearchPage);
    })
    .get('/items/facets', (_request, response) => {
      const categories = [...new Set(state.items.map((item) => item.category))];
      const itemTypes = [...new Set(state.items.map((item) => item.itemType))];
      response.json({ categories, itemTypes } satisfies ItemFacetsResponse);
    })
    .get('/items/:itemId', (request, response, next) => {
      const item = state.items.find(({ id }) => id === request.params.itemId);
      return item ? response.json(item) : next();
    })
    .get(['/items/:itemId/stock-levels', '/me/recent-items'], (_request, response) =>
      response.json(buildPage([])),
    );
}
