import { randomSignInCode } from '../../server/src/auth/secrets';
import { createLog } from '../../server/src/log';
import type { Mail } from '../../server/src/mail/mailer';
import { startServer, type RunningServer } from '../../server/src/server';
import type { Settings } from '../../server/src/settings';
import { acceptCookieAsBearer, browserSupport } from './browserSupport';
import { createInbox } from './inbox';
import { printRoute } from './printRoute';
import { isTestLogin, TEST_CODE } from './testLogins';

/** The real server, handed an inbox in place of SMTP, the test logins and what a browser needs. */
export async function startDevServer(
  settings: Settings,
  onMail?: (mail: Mail) => void,
): Promise<RunningServer> {
  const inbox = createInbox();

  async function send(mail: Mail) {
    inbox.receive(mail);
    if (isTestLogin(mail.to)) await liftCodeLimit(mail.to);
    else onMail?.(mail);
  }

  async function liftCodeLimit(email: string) {
    const { db } = server.context;
    await db.run(`UPDATE sign_in_codes SET requested_at = '{}' WHERE email = $1`, [email]);
  }

  const server = await startServer({
    settings,
    log: createLog('warn'),
    mailer: { send },
    newSignInCode: (email) => (isTestLogin(email) ? TEST_CODE : randomSignInCode()),
    middleware: [browserSupport(), inbox.router, printRoute],
  });
  server.http.prependListener('upgrade', acceptCookieAsBearer);
  return server;
}
