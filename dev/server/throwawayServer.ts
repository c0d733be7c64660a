import { fork } from 'node:child_process';
import { once } from 'node:events';

interface ThrowawayServer {
  url: string;
  port: number;
  databaseUrl: string;
  filesDir: string;
  /** Stops the server, and removes its database and files. */
  close(): Promise<void>;
}

/**
 * Starts the dev server on a database of its own. It runs as a child process, so that
 * no test runner has to load the server's modules. Call it from the repository's root.
 */
export async function startThrowawayServer({
  port = 0,
  seeded = false,
} = {}): Promise<ThrowawayServer> {
  const child = fork('dev/server/throwawayMain.ts', [JSON.stringify({ port, seeded })], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');

  const [started] = await Promise.race([once(child, 'message'), exit]);
  if (!started?.port) throw new Error('The test server did not start. Its message is above.');

  async function close() {
    child.kill();
    await exit;
  }

  return { ...started, url: `http://127.0.0.1:${started.port}`, close };
}
