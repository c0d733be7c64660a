import { exec } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';

const PREVIEW_FOLDER = path.join(__dirname, '../../dev/preview');

/** Set by the test run's global set-up. */
export const previewUrl = () => process.env.TEST_PREVIEW_URL as string;

export async function buildPreview() {
  await promisify(exec)('npx expo export --platform web --no-minify', {
    cwd: PREVIEW_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export async function servePreview() {
  const root = path.join(PREVIEW_FOLDER, 'dist');
  const server = express()
    .use(express.static(root))
    .get('/*link', (_req, res) => res.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
