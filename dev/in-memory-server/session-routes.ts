import { randomUUID } from 'node:crypto';

import type { SessionResponse } from '@/api/generated';
import { Router } from 'express';

import accounts from '../accounts.json';
import { sendError, type ServerState } from './state';

export function createSessionRoutes(state: ServerState): Router {
  return Router()
    .post('/auth/login', ({ body }, response) => {
      const isValid = accounts.some(
        ({ email, password }) => email === body.email && password === body.password,
      );
      if (!isValid) return sendError(response, 401, 'invalid_credentials');
      response.json({ token: randomUUID(), user: state.profile } satisfies SessionResponse);
    })
    .post('/auth/logout', (_request, response) => response.sendStatus(204))
    .get('/me', (_request, response) => response.json(state.profile))
    .patch('/me', (request, response) => response.json(Object.assign(state.profile, request.body)));
}
