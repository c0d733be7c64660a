/**
 * Runs `action` for a key at once, then at most once an interval. A call that comes during the
 * wait is never lost: the action runs again when the wait ends.
 */
export function throttleByKey(intervalMs: number, action: (key: string) => Promise<void>) {
  const timers = new Map<string, NodeJS.Timeout>();
  const due = new Set<string>();

  function call(key: string) {
    if (timers.has(key)) {
      due.add(key);
      return;
    }
    timers.set(key, setTimeout(endWait, intervalMs, key).unref());
    void action(key);
  }

  function endWait(key: string) {
    timers.delete(key);
    if (due.delete(key)) call(key);
  }

  /** Runs what is waiting now, for a server that is shutting down. */
  async function flush() {
    const keys = [...due];
    timers.forEach(clearTimeout);
    timers.clear();
    due.clear();
    await Promise.all(keys.map(action));
  }

  return { call, flush };
}
