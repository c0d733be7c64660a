import type { RefusalCode } from '@pinweek/contract';

const STATUS: Record<RefusalCode, number> = {
  invalid_input: 400,
  signed_out: 401,
  wrong_code: 401,
  forbidden: 403,
  comments_off: 403,
  not_found: 404,
  conflict: 409,
  leave_first: 409,
  owner_must_transfer: 409,
  upload_missing: 409,
  expired: 410,
  join_code_replaced: 410,
  too_large: 413,
  unsupported_file: 415,
  bad_range: 416,
  too_many_requests: 429,
  server_error: 500,
  unavailable: 503,
  storage_full: 507,
};

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;

  constructor(code: RefusalCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.code = code;
    this.status = STATUS[code];
  }
}

/** Throw the result. The user reads `message` as it is; the `cause` of a 5xx goes to the log. */
export function refuse(code: RefusalCode, message: string, cause?: unknown): Refusal {
  return new Refusal(code, message, cause);
}
