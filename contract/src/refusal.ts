export type RefusalCode =
  | 'invalid_input'
  | 'signed_out'
  | 'wrong_code'
  | 'forbidden'
  | 'comments_off'
  | 'not_found'
  | 'conflict'
  | 'leave_first'
  | 'owner_must_transfer'
  | 'upload_missing'
  | 'expired'
  | 'join_code_replaced'
  | 'too_large'
  | 'unsupported_file'
  | 'bad_range'
  | 'too_many_requests'
  | 'unavailable'
  | 'storage_full'
  | 'server_error';

/** The body of every 4xx and 5xx reply. The message is fit to show as it is. */
export interface RefusalBody {
  code: RefusalCode;
  message: string;
}
