import type { Transfer } from '../device/files';
import { TIMEOUT_MS } from './http';

export type TransferControls = Pick<Transfer, 'signal' | 'onProgress'>;

/**
 * Runs a transfer for as long as it makes progress. A stall or a cancel rejects at once, since
 * the phone can leave a stopped transfer's promise pending.
 */
export function whileProgressing<Result>(
  start: (controls: TransferControls) => Promise<Result>,
  caller: Partial<TransferControls>,
): Promise<Result> {
  if (caller.signal?.aborted) return Promise.reject(new Error('The transfer was cancelled.'));

  const controller = new AbortController();
  const stop = () => controller.abort();
  let stall = setTimeout(stop, TIMEOUT_MS);
  let isOver = false;

  function onProgress(bytesDone: number) {
    if (isOver) return;
    clearTimeout(stall);
    stall = setTimeout(stop, TIMEOUT_MS);
    caller.onProgress?.(bytesDone);
  }

  caller.signal?.addEventListener('abort', stop);
  return new Promise<Result>((resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(new Error('The transfer stopped.')));
    start({ signal: controller.signal, onProgress }).then(resolve, reject);
  }).finally(() => {
    isOver = true;
    clearTimeout(stall);
    caller.signal?.removeEventListener('abort', stop);
  });
}
