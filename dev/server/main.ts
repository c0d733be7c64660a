/** `npm run dev:api`: the API with a seeded Physics department and test logins. */
import path from 'node:path';
import { runUntilStopped } from '../../server/src/runUntilStopped';
import { createDevDatabaseIfMissing, devDatabaseUrl } from './databases';
import { startDevServer } from './devServer';
import { seed } from './seed/seed';
import { TEST_CODE, TEST_LOGINS } from './testLogins';

const settings = {
  databaseUrl: devDatabaseUrl(),
  filesDir: path.resolve(import.meta.dirname, '../..', process.env.FILES_DIR || 'dev/.data/files'),
  port: Number(process.env.PORT || 4000),
  trustProxy: 0,
};

await runUntilStopped(async () => {
  await createDevDatabaseIfMissing();
  const server = await startDevServer(settings, (mail) => {
    console.log(`Mail to ${mail.to}: ${mail.subject}`);
  });
  await seed(server.context);

  console.log(`The API is at http://localhost:${server.port}`);
  console.log(`Test logins, with code ${TEST_CODE}: ${Object.values(TEST_LOGINS).join(', ')}`);
  console.log("Any other address's code appears here.");
  return server;
});
