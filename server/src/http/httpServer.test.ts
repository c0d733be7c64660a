import { once } from 'node:events';
import { expect, test } from 'vitest';
import { createHttpServer, drain } from './httpServer';

test('a request that is under way at shutdown is still answered', async () => {
  const http = createHttpServer(() => {});
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const reply = fetch(`http://127.0.0.1:${http.address().port}`);
  const [, res] = await once(http, 'request');

  const stopped = drain(http);
  res.end('Posted');

  expect(await (await reply).text()).toBe('Posted');
  await stopped;
});
