import path from 'node:path';
import { z } from 'zod';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

export interface Settings {
  databaseUrl: string;
  /** An absolute path. */
  filesDir: string;
  port: number;
  /** Every network interface when left out. */
  host?: string;
  /** How many proxies stand in front. */
  trustProxy: number;
}

export interface MailSettings {
  smtpUrl: string;
  from: string;
}

const matching = (pattern: RegExp, wanted: string) => z.string(wanted).regex(pattern, wanted);

const wholeNumber = (max: number, wanted: string) =>
  matching(/^\d+$/, wanted).transform(Number).pipe(z.number().max(max, wanted));

const environmentSchema = z.object({
  DATABASE_URL: matching(
    /^postgres(ql)?:\/\//,
    "PostgreSQL's address, like postgres://user:password@host/pinweek",
  ),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: "the mail server's address, like smtps://user:password@host",
  }),
  MAIL_FROM: matching(/\S@\S/, 'the sender of mail, like "Pinweek <board@example.edu>"'),
  FILES_DIR: z.string('the folder for attachments'),
  PORT: wholeNumber(65_535, 'a port number').default(4000),
  HOST: z.string().optional(),
  TRUST_PROXY: wholeNumber(10, 'the number of proxies in front of the server').default(0),
});

/** Throws one line that names every setting that is missing or wrong. A blank one is missing. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings & { mail: MailSettings } {
  const trimmed = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(trimmed));
  if (error) {
    const advice = error.issues.map((issue) => `Set ${issue.path.join()} to ${issue.message}.`);
    throw new Error([...new Set(advice)].join(' '));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    filesDir: path.resolve(REPOSITORY_ROOT, data.FILES_DIR),
    port: data.PORT,
    host: data.HOST,
    trustProxy: data.TRUST_PROXY,
    mail: { smtpUrl: data.SMTP_URL, from: data.MAIL_FROM },
  };
}
