import { existsSync } from 'node:fs';
import { join } from 'node:path';
import express, { type RequestHandler, type Response } from 'express';
import { SetupError } from '../settings';

const PAGE_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  ...['img', 'media', 'font', 'connect'].map((kind) => `${kind}-src 'self' blob: data:`),
  ...['frame', 'worker', 'object'].map((kind) => `${kind}-src 'self' blob:`),
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join('; ');

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

function setHeaders(response: Response, file: string): void {
  response.set({
    'Content-Security-Policy': PAGE_POLICY,
    'Cache-Control': CONTENT_HASH.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
  });
}

/** Serves the exported web app: its files, and its one page for any address outside the API. */
export function serveWebApp(webDir: string, apiPaths: readonly string[]): RequestHandler[] {
  if (!existsSync(join(webDir, 'index.html'))) {
    throw new SetupError(`WEB_DIR has no index.html: ${webDir}. Run npm run build first.`);
  }
  const firstPart = (path: string) => path.split('/')[1]?.toLowerCase();
  const apiRoots = new Set(apiPaths.map(firstPart));

  const servePage: RequestHandler = (request, response, next) => {
    const isNavigation = request.method === 'GET' && request.get('accept')?.includes('text/html');
    if (!isNavigation || apiRoots.has(firstPart(request.path))) return next();
    setHeaders(response, 'index.html');
    response.sendFile('index.html', { root: webDir });
  };
  return [express.static(webDir, { setHeaders, redirect: false }), servePage];
}
