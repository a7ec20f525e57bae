import type { Server } from 'node:http';
import path from 'node:path';

import express from 'express';

import { PORT_OFFSETS } from '../ports';

const PREVIEW_DIRECTORY = path.resolve('dev/dist');

/** Serves the output of `npm run build:preview` on loopback, at the port from which it calls `apiPort`. */
export function startPreviewServer(apiPort: number): Server {
  return express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(apiPort + PORT_OFFSETS.app, '127.0.0.1');
}
