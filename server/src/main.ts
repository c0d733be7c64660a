import { createLog } from './log';
import { createSmtpMailer } from './mail/mailer';
import { startServer } from './server';
import { readSettings } from './settings';

const log = createLog('info');

try {
  const { mail, ...settings } = readSettings(process.env);
  const server = await startServer({ settings, mailer: createSmtpMailer(mail), log });
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info({ port: server.port }, 'Pinweek is listening');

  await stopSignal;
  await server.close();
  log.info('Pinweek has stopped');
} catch (error) {
  process.stderr.write(`${error instanceof Error ? error.message : error}\n`);
  process.exit(1);
}
