import { createTransport } from 'nodemailer';
import { refuse } from '../http/refusal';
import type { MailSettings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<unknown>;
}

/** Short enough for our refusal to reach a phone before it gives up at 15 s. */
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

/** Mail servers limit a sender's connections, so a hall that signs in at once shares a few. */
export function createSmtpMailer({ smtpUrl, from }: MailSettings): Mailer & { close(): void } {
  const transport = createTransport({ url: smtpUrl, pool: true, ...TIMEOUTS });
  return {
    send: (mail) => transport.sendMail({ from, ...mail }),
    close: () => transport.close(),
  };
}

export async function sendOrRefuse(mailer: Mailer, mail: Mail): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (cause) {
    throw refuse(
      'unavailable',
      "The email couldn't be sent. Check the address, or try again soon.",
      cause,
    );
  }
}
