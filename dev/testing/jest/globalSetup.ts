import { startThrowawayServer } from '../../server/throwawayServer';

export default async function setUp() {
  globalThis.testServer = await startThrowawayServer();
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
}
