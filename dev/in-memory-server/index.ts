/** A small server with the API's routes and seeded data, for the app's tests. It holds no business rules. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type Request, Router } from 'express';

import { createCatalogRoutes } from './catalog-routes';
import { createOrderRoutes } from './order-routes';
import { createPunchoutRoutes } from './punchout-routes';
import { createSessionRoutes } from './session-routes';
import { createSeededState, sendError, type ServerState } from './state';

const ROUTE_FACTORIES = [createSessionRoutes, createCatalogRoutes, createPunchoutRoutes, createOrderRoutes];

export interface InMemoryServer {
  url: string;
  state: ServerState;
  /** Routes added here take precedence over the built-in ones. */
  overrides: Router;
  /** Returns the requests received for `route`, such as `POST /orders`. */
  findRequests: (route: string) => Request[];
  stop: () => void;
}

/** A `port` of 0 selects a free one. */
export async function startInMemoryServer(port = 0): Promise<InMemoryServer> {
  const state = createSeededState();
  const overrides = Router();
  const requests: Request[] = [];

  const httpServer = express()
    .use(express.json(), (request, _response, next) => {
      requests.push(request);
      next();
    })
    .use(overrides, ...ROUTE_FACTORIES.map((createRoutes) => createRoutes(state)))
    .use((_request, response) => sendError(response, 404, 'not_found'))
    .listen(port, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    state,
    overrides,
    findRequests: (route) => requests.filter(({ method, path }) => `${method} ${path}` === route),
    stop: () => httpServer.close().closeAllConnections(),
  };
}
