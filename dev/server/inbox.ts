import { Router } from 'express';
import type { Mail } from '../../server/src/mail/mailer';
import { isFromThisComputer } from './localOnly';

/** Keeps each address's last sign-in code, so that a test in another process can sign anybody in. */
export function createInbox() {
  const lastCodes = new Map<string, string>();

  function receive({ to, subject }: Mail) {
    const code = /^\d+/.exec(subject)?.[0];
    if (code) lastCodes.set(to, code);
  }

  const router = Router().get('/dev/inbox/:email', (req, res) => {
    const code = lastCodes.get(req.params.email.toLowerCase());
    if (code && isFromThisComputer(req)) res.json({ code });
    else res.sendStatus(404);
  });

  return { receive, router };
}
