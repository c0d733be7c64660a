import { expect, test, vi } from 'vitest';
import { inBatches } from './batching';

/** Batches words by their first letter. A run ends when the test says so. */
function batchedWords() {
  const runs = [];
  const add = inBatches(
    (words) => new Promise((finish, fail) => runs.push({ words: [...words], finish, fail })),
    (word) => word[0],
  );
  const run = (index) => vi.waitUntil(() => runs[index], { interval: 1 });
  return { add, run };
}

test('calls that arrive during a run share the next one, and its result', async () => {
  const { add, run } = batchedWords();
  add('ant');
  const first = await run(0);

  const later = Promise.all([add('ape'), add('asp')]);
  first.finish('first');
  const second = await run(1);
  second.finish('second');

  expect(second.words).toEqual(['ape', 'asp']);
  expect(await later).toEqual(['second', 'second']);
});

test('a run holds up only the calls with its own key', async () => {
  const { add, run } = batchedWords();
  add('ant');
  await run(0);

  add('ape');
  add('bee');

  expect((await run(1)).words).toEqual(['bee']);
});

test('a failed run fails its own calls, and not the next ones', async () => {
  const { add, run } = batchedWords();
  const early = add('ant');
  const first = await run(0);
  const late = add('ape');

  first.fail(new Error('Down'));

  await expect(early).rejects.toThrow('Down');
  (await run(1)).finish('saved');
  expect(await late).toBe('saved');
});
