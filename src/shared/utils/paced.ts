/** Runs a task when asked, then rests. However often it is asked meanwhile, it runs once more. */
export function paced(task: () => Promise<void>, restMs: number) {
  let state: 'idle' | 'busy' | 'due' | 'stopped' = 'idle';
  let rest: ReturnType<typeof setTimeout> | undefined;

  function run() {
    state = 'busy';
    void task().finally(() => {
      if (state !== 'stopped') rest = setTimeout(wake, restMs);
    });
  }

  function wake() {
    if (state === 'due') run();
    else state = 'idle';
  }

  return {
    ask() {
      if (state === 'busy') state = 'due';
      if (state === 'idle') run();
    },
    stop() {
      state = 'stopped';
      clearTimeout(rest);
    },
  };
}
