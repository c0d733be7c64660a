import { createLog } from './log';
import { createSmtpMailer } from './mail/mailer';
import { runUntilStopped } from './runUntilStopped';
import { startServer } from './server';
import { readSettings } from './settings';

await runUntilStopped(async () => {
  const { mail, ...settings } = readSettings(process.env);
  const log = createLog('info');
  const mailer = createSmtpMailer(mail);
  const server = await startServer({ settings, mailer, log });
  log.info({ port: server.port }, 'Pinweek is listening');
  return { close: () => server.close().finally(mailer.close) };
});
