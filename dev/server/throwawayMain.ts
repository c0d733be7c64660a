/** The process behind `startThrowawayServer`. It cleans up after itself even if its parent dies. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runUntilStopped } from '../../server/src/runUntilStopped';
import { createThrowawayDatabase } from './databases';
import { startDevServer } from './devServer';
import { seed } from './seed/seed';

const { port, seeded }: { port: number; seeded: boolean } = JSON.parse(process.argv[2] ?? '{}');

process.on('disconnect', () => process.emit('SIGTERM'));

await runUntilStopped(async () => {
  const database = await createThrowawayDatabase();
  const filesDir = await mkdtemp(path.join(tmpdir(), 'pinweek-files-'));
  const cleanUp = () => Promise.all([database.drop(), rm(filesDir, { recursive: true })]);

  const storage = { databaseUrl: database.url, filesDir };
  // Trusting a forwarded address lets a test's people come from many networks.
  const settings = { ...storage, host: '127.0.0.1', port, trustProxy: 1 };
  const server = await startDevServer(settings).catch(async (error) => {
    await cleanUp();
    throw error;
  });
  if (seeded) await seed(server.context);

  if (process.connected) process.send?.({ ...storage, port: server.port });
  return { close: () => server.close().finally(cleanUp) };
});
process.exit();
