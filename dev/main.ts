// `npm run dev`: the API, a worker and the app.
import './server/require-node';
import { runProcess } from '@midfoot/api';
import getPort, { portNumbers } from 'get-port';
import { renderUnicodeCompact } from 'uqr';
import { DEMO_LOGIN, seedDemo } from './demo/seed';
import { startDevServer } from './server/dev-server';
import { startExpo } from './server/expo';
import { lanAddresses } from './server/lan';

const EVERY_ADDRESS = '0.0.0.0';
const LOOPBACK = ['localhost', '127.0.0.1'];

function printAddresses(port: number, lanAddress?: string): void {
  console.log(`\nMidfoot is running.\n\n  In a browser:  http://localhost:${port}`);
  console.log(`  Demo login:    ${DEMO_LOGIN.email}, password ${DEMO_LOGIN.password}`);
  if (lanAddress) {
    const link = `exp://${lanAddress}:${port}`;
    console.log(`  On a phone:    ${link}, in Expo Go on this network\n`);
    console.log(renderUnicodeCompact(link, { border: 2 }));
  }
  console.log('\nPress Ctrl+C to stop.');
}

await runProcess(async () => {
  const host = process.env.HOST || EVERY_ADDRESS;
  const addresses = host === EVERY_ADDRESS ? lanAddresses() : [host];
  const lanAddress = addresses.find((address) => !LOOPBACK.includes(address));
  const freePortFrom = (first: number) => getPort({ host, port: portNumbers(first, first + 99) });
  const port = await freePortFrom(8081);

  const server = await startDevServer({
    HOST: host,
    PORT: `${await freePortFrom(3000)}`,
    CORS_ORIGINS: [...LOOPBACK, ...addresses].map((name) => `http://${name}:${port}`).join(),
  });
  // Not awaited, so that it never holds start-up back. A real provider is not billed for it.
  seedDemo(server.url, { formChecks: !process.env.AI_PROVIDER }).catch((error: Error) =>
    console.warn(`The demo account could not be filled: ${error.message}`),
  );
  const expo = await startExpo({ port, apiPort: server.port, lanAddress });
  printAddresses(port, lanAddress);
  return { close: async () => void (await Promise.all([expo.close(), server.close()])) };
});
