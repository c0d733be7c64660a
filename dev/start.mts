/** `npm run dev`: the API, Metro for a development build on a phone, and the browser preview. */
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';
import QRCode from 'qrcode';
import { createDevDatabaseIfMissing } from './server/databases';

const PORTS = { api: 4000, metro: 8081, preview: 8082 };

const EXPO_SETTINGS = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Where a phone on the same network finds this computer. */
function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const outward = addresses.find((found) => found?.family === 'IPv4' && !found.internal);
  return process.env.DEV_HOST ?? outward?.address ?? 'localhost';
}

async function requireFreePort(port: number) {
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is taken: stop what is using it, then try again.`);
  });
  await once(probe.close(), 'close');
}

async function printAddresses(host: string) {
  const metroUrl = `http://${host}:${PORTS.metro}`;
  const link = `pinweek://expo-development-client/?url=${encodeURIComponent(metroUrl)}`;
  console.log(await QRCode.toString(link, { type: 'terminal', small: true }));
  console.log(`Phone    scan this with a development build installed, or open ${metroUrl} in it`);
  console.log(`Browser  http://localhost:${PORTS.preview}/phone.html`);
  console.log(`API      http://${host}:${PORTS.api}\n`);
}

function runAll(host: string) {
  const phoneSettings = {
    EXPO_PUBLIC_API_URL: `http://${host}:${PORTS.api}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  };
  const programs = [
    { name: 'api', command: 'npm run --silent dev:api', env: { PORT: PORTS.api } },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${PORTS.metro}`,
      env: { ...EXPO_SETTINGS, ...phoneSettings },
    },
    {
      name: 'preview',
      command: `expo start dev/preview --web --port ${PORTS.preview}`,
      env: EXPO_SETTINGS,
    },
  ];
  return concurrently(programs, { killOthersOn: ['success', 'failure'] }).result.catch(() => {
    throw new Error('Pinweek stopped, because one of its programs did.');
  });
}

try {
  await Promise.all(Object.values(PORTS).map(requireFreePort));
  await createDevDatabaseIfMissing();
  const host = networkAddress();
  await printAddresses(host);
  await runAll(host);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
