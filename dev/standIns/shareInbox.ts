import type { IncomingShare, WatchShares } from '../../src/shared/device/sharing';

/** Holds a share until the app listens, as a phone holds the one that starts the app. */
export function createShareInbox() {
  let listener: ((share: IncomingShare) => void) | null = null;
  const waiting: IncomingShare[] = [];

  function deliver(share: IncomingShare) {
    if (listener) listener(share);
    else waiting.push(share);
  }

  const watch: WatchShares = (given) => {
    listener = given;
    waiting.splice(0).forEach(deliver);
    return () => {
      listener = null;
    };
  };

  return { deliver, watch };
}
