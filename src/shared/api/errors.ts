import type { RefusalBody, RefusalCode } from '@pinweek/contract';
import { useConnectionStore } from '../../store/connection';
import { t } from '../i18n';
import { ShownError } from '../utils/errors';

/** A call that failed. `status` is null when no reply came. */
export class ApiError extends ShownError {
  constructor(
    message: string,
    readonly status: number | null,
    readonly code: RefusalCode | null = null,
  ) {
    super(message);
  }
}

export function noReplyError(): ApiError {
  const { hasNetwork } = useConnectionStore.getState();
  return new ApiError(t(hasNetwork ? 'common.errors.noAnswer' : 'common.errors.offline'), null);
}

function isRefusalBody(body: unknown): body is RefusalBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** A reply that is not our server's, such as a proxy's error page, has no code. */
export function replyError(status: number, body: unknown): ApiError {
  if (isRefusalBody(body)) return new ApiError(body.message, status, body.code);
  return new ApiError(t('common.errors.server'), status);
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): boolean {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** The server says that the thing is deleted, expired or no longer for this user. */
export function isGone(error: unknown): boolean {
  return isRefusal(error, 'not_found', 'expired');
}

/** The same call may work later: our server did not reply, is busy or has a fault. */
export function isTemporary(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return (
    error.code === null || error.status === null || error.status === 429 || error.status >= 500
  );
}
