import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands between a server and its database, so that a test can take the database away. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isDown = false;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (isDown) return socket.resetAndDestroy();
    sockets.add(socket);
    const database = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(socket, database, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    goDown() {
      isDown = true;
      for (const socket of sockets) socket.destroy();
    },
    comeBack() {
      isDown = false;
    },
    close: () => proxy.close(),
  };
}
