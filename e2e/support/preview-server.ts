// Serves the exported preview. Metro would serialise and compress the bundle again for each page.
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { WebSocketServer } from 'ws';

import { PREVIEW_PORT, PREVIEW_URL } from './servers';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dev/preview/dist');

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.jpg': 'image/jpeg',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

const exportedPaths = new Set(
  readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => path.extname(relativePath) in CONTENT_TYPES)
    .map((relativePath) => path.join(EXPORT_DIRECTORY, relativePath)),
);

const server = createServer((request, response) => {
  const { pathname } = new URL(request.url ?? '/', PREVIEW_URL);
  // A path without an extension is one of the app's routes.
  const filePath = path.join(EXPORT_DIRECTORY, path.extname(pathname) ? pathname : 'index.html');
  if (!exportedPaths.has(filePath)) {
    response.writeHead(404).end();
    return;
  }
  response.writeHead(200, {
    'Content-Type': CONTENT_TYPES[path.extname(filePath)],
    'Cache-Control': 'max-age=3600',
  });
  response.end(readFileSync(filePath));
});

// A development build opens Metro's reload sockets, and logs an error if they are refused.
new WebSocketServer({ server });

server.listen(PREVIEW_PORT, 'localhost');
