/** Makes a function that runs the tasks given to it in order, each after the one before has settled. */
export function oneAtATime() {
  let previous: Promise<unknown> = Promise.resolve();

  return function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = previous.then(task);
    previous = Promise.allSettled([result]);
    return result;
  };
}
