import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Libraries hang request bodies, rows and connection details on errors. None of that is logged. */
function describeError({ name, message, stack, code }: NodeJS.ErrnoException) {
  return { name, message, stack, code };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
