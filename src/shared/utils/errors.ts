import { t } from '../i18n';

/** An error whose message is written for the user. */
export class ShownError extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof ShownError ? error.message : t('common.errors.unexpected');
}

/** For a `catch`: replaces a library's error with words for the user. */
export function failWith(message: string) {
  return (cause: unknown): never => {
    throw new ShownError(message, { cause });
  };
}

/** For the `catch` of a write to the phone's storage. */
export function throwStorageError(cause: unknown): never {
  throw new ShownError(t('common.errors.storage'), { cause });
}
