import pg from 'pg';

const sqlState = (error: unknown) => (error instanceof pg.DatabaseError && error.code) || '';

export const isDeadlock = (error: unknown) => sqlState(error) === '40P01';

/** A row that the statement refers to was deleted a moment earlier. */
export const isMissingReference = (error: unknown) => sqlState(error) === '23503';

/** Connection trouble, no room, shutting down or starting up, and not accepting connections. */
const OUTAGE_STATES = /^(08|53|57|55000)/;
const NETWORK_CALLS = ['connect', 'getaddrinfo'];
const NETWORK_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
/** pg gives its own connection errors no code. */
const DRIVER_MESSAGES =
  /^Connection terminated|^timeout exceeded|^Query read timeout|not queryable$/;

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall = '', message }: NodeJS.ErrnoException = error;
  return (
    OUTAGE_STATES.test(sqlState(error)) ||
    NETWORK_CALLS.includes(syscall) ||
    NETWORK_CODES.includes(code) ||
    DRIVER_MESSAGES.test(message)
  );
}
