import { startThrowawayServer } from '../../dev/server/throwawayServer';
import { buildPreview, servePreview } from './preview';

export default async function setUp() {
  const [server] = await Promise.all([startThrowawayServer(), buildPreview()]);
  const preview = await servePreview();
  process.env.TEST_SERVER_URL = server.url;
  process.env.TEST_PREVIEW_URL = preview.url;

  return async function tearDown() {
    preview.close();
    await server.close();
  };
}
