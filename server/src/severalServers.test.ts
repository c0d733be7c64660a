/** Here the servers are separate processes, so that they can share nothing in memory. */
import { expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from '../../dev/server/databases';
import { fetchFile } from './files/testing/disk';
import { sample } from './files/testing/samples';
import {
  age,
  boardWithNotice,
  emptyBoard,
  httpClient,
  inParallel,
  lastCodeFor,
  newEmail,
  refusalOf,
  signedOut,
  storedTextOf,
} from './testing';
import { startProcess } from './testing/processes';

test("a post through one server reaches the other's sockets and downloads", async () => {
  const [{ staff, student }, other] = await Promise.all([emptyBoard(), startProcess()]);
  const phone = await student.through(other).listen();

  await staff.postFile('timetable.pdf');

  const { notice } = await phone.hears('notice.created');
  const { bytes } = await fetchFile(student.through(other), notice);
  expect(bytes.equals(sample('timetable.pdf'))).toBe(true);
});

test('views sent through both servers at once count once a student', async () => {
  const [board, other] = await Promise.all([boardWithNotice(), startProcess()]);
  const { staff, notice } = board;
  const students = await board.addStudents(20);
  const throughOther = students.map((student) => student.through(other)).reverse();

  await Promise.all([...students, ...throughOther].map((student) => student.view(notice)));

  expect(await staff.open(notice)).toMatchObject({ viewCount: 20 });
});

test('five codes from one server leave none to be had from the other', async () => {
  const other = httpClient(null, await startProcess());
  const email = newEmail();

  await inParallel(5, () => signedOut.post('/auth/request-code', { email }));

  const refusal = await refusalOf(other.post('/auth/request-code', { email }));
  expect(refusal).toMatchObject({ status: 429 });
});

test('five wrong codes at one server lock the address at the other', async () => {
  const other = httpClient(null, await startProcess());
  const email = newEmail();
  await signedOut.post('/auth/request-code', { email });
  const code = lastCodeFor(email);
  const wrongCode = code === '000000' ? '000001' : '000000';

  await inParallel(5, () => other.send('POST', '/auth/verify', { email, code: wrongCode }));

  const refusal = await refusalOf(signedOut.post('/auth/verify', { email, code }));
  expect(refusal).toMatchObject({ status: 429 });
});

test('two servers that start together on a new database run each job once', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);

  const servers = await inParallel(2, () => startProcess({ DATABASE_URL: database.url }));

  const runs = servers.flatMap(({ log }) => log.filter(({ msg }) => msg === 'Ran a job'));
  const turns = runs.map(({ job, nextDue }) => `${job} until ${nextDue}`);
  expect(runs.map(({ job }) => job)).toEqual(expect.arrayContaining(['expiry', 'summaries']));
  expect(turns).toEqual([...new Set(turns)]);
});

test('a server that starts later runs the jobs without waiting for their schedule', async () => {
  const { notice } = await boardWithNotice();
  await age(notice, '7 days');

  await startProcess();

  expect(await storedTextOf(notice)).toBe('');
});
