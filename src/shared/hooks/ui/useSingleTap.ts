import { useRef } from 'react';

/** Returns a function that runs a task, unless the one that it was given before is still running. */
export function useSingleTap() {
  // A ref, because a second tap can come before the next render.
  const isRunning = useRef(false);

  return async function runAlone(task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await task();
    } finally {
      isRunning.current = false;
    }
  };
}
