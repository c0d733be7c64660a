/** Runs before `npm test`, so that a missing tool costs one line and no wait. */
import { findChromium } from '../chromium';
import { createThrowawayDatabase } from '../server/databases';

try {
  findChromium();
  const database = await createThrowawayDatabase();
  await database.drop();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
