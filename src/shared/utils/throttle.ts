/** Runs a task at once, then pauses. All requests during the run or the pause make one more run. */
export function throttle(task: () => Promise<void>, pauseMs: number) {
  let state: 'idle' | 'busy' | 'due' | 'stopped' = 'idle';
  let pause: ReturnType<typeof setTimeout> | undefined;

  function run() {
    state = 'busy';
    void task().finally(() => {
      if (state !== 'stopped') pause = setTimeout(wake, pauseMs);
    });
  }

  function wake() {
    if (state === 'due') run();
    else state = 'idle';
  }

  return {
    request() {
      if (state === 'busy') state = 'due';
      if (state === 'idle') run();
    },
    stop() {
      state = 'stopped';
      clearTimeout(pause);
    },
  };
}
