import type { AddressInfo } from 'node:net';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { SetupError, type Settings } from '../settings';

/** Long enough for 200 MB at half a megabit a second. */
export const LONGEST_REQUEST_MS = 60 * 60_000;
const LONGEST_SILENCE_MS = 180_000;
// Longer than the 60 s for which proxies keep a connection, so that they are the ones to close it.
const KEEP_ALIVE_MS = 65_000;
const DRAIN_MS = 20_000;

export async function listen(app: NestExpressApplication, { host, port }: Settings) {
  const server = app.getHttpServer();
  server.requestTimeout = LONGEST_REQUEST_MS;
  server.timeout = LONGEST_SILENCE_MS;
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await app.listen(port, host).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new SetupError(`Port ${port} is in use. Stop what holds it, or set PORT to another.`);
  });
  return (server.address() as AddressInfo).port;
}

/** Takes no new connection, and gives the requests in flight a while to finish. */
export async function stopListening(app: NestExpressApplication): Promise<void> {
  const server = app.getHttpServer();
  server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
  const closingIdle = setInterval(() => server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(closingIdle);
  clearTimeout(deadline);
  await app.close();
}
