import { Router } from 'express';

import { buildPage } from './state';

export function createPunchoutRoutes(): Router {
  return Router().get(['/favorites', '/punchout/sessions', '/punchout/suppliers'], (_request, response) =>
    response.json(buildPage([])),
  );
}
