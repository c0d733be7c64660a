/** Needs Linux's user namespaces. uploadFaults.test.ts has a mocked full volume for anywhere. */
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { MB } from '@pinweek/contract';
import { expect, test } from 'vitest';
import { emptyBoard, filesDir, refusalOf } from '../testing';
import { startProcess } from '../testing/processes';
import { sampleOfSize } from './testing/samples';

/** Runs a command for which, and for nobody else, the files folder is a volume of 1 MB. */
const ON_A_TINY_VOLUME = [
  ...['unshare', '--map-root-user', '--mount'],
  ...['sh', '-c', 'mount -t tmpfs -o size=1m tmpfs "$0" && exec "$@"', filesDir],
];
const canMount = spawnSync('env', [...ON_A_TINY_VOLUME, 'true']).status === 0;

test.runIf(canMount)('an upload that fills the volume is refused, and frees it again', async () => {
  const { staff } = await emptyBoard();
  const cramped = await startProcess({}, ON_A_TINY_VOLUME);

  const upload = staff.through(cramped).upload('Notes.pdf', sampleOfSize('timetable.pdf', 5 * MB));

  expect(await refusalOf(upload)).toMatchObject({ status: 507, code: 'storage_full' });
  expect(readdirSync(`/proc/${cramped.pid}/root${filesDir}`)).toEqual([]);
});
