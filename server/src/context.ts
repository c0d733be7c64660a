import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What routes and jobs work with. */
export interface Context {
  settings: Settings;
  db: Database;
  log: Logger;
  mailer: Mailer;
  newSignInCode(email: string): string;
  /** Call after a notice's counters have moved. Its readers hear about once a second at most. */
  countsChanged(noticeId: string): void;
}
