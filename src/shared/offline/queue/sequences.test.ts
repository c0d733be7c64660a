import fc from 'fast-check';
import { quitApp } from '../../../../dev/testing/phone';
import { isWaiting } from './actions';
import { savedActions } from './storage';
import { drain, holdCalls, killAndLaunch, letQueueReact, outboxOf, staffOnPhone } from './testing';
import { anySequence, takeStep } from './testing/sequences';

const SEQUENCES = Number(process.env.QUEUE_SEQUENCES ?? 40);
const SEED = Number(process.env.QUEUE_SEED ?? 7);

async function readServer(staff) {
  const board = await staff.board();
  const { latest } = await staff.call('GET', '/moderation');
  const { spaces } = await staff.call('GET', `/departments/${staff.user.departmentId}`);
  const notices = board.map((notice) => ({ ...notice, file: notice.attachment }));
  return { notices, comments: latest, spaces };
}

/** A lost action shows here as a missing or stale value, and a doubled post as a notice too many. */
function whatActionsSet({ notices, comments, spaces }) {
  const describeNotice = ({ id, title, body, spaces, file, commentsEnabled }) =>
    [title, body, spaces, file?.name, commentsEnabled, id].join(' | ');

  return {
    notices: notices.map(describeNotice).sort(),
    comments: comments.map(({ text, status }) => `${text} | ${status}`).sort(),
    spaces,
  };
}

async function departmentWithComments() {
  const staff = await staffOnPhone();
  const notice = await staff.post();
  await staff.comment(notice, 'Which room?');
  await staff.comment(notice, 'What time?');
  return { staff, model: await readServer(staff), calls: holdCalls() };
}

/** With the network mended, a launch sends what had run out of tries. */
async function sendEverything(calls) {
  calls.release();
  await drain();
  await killAndLaunch();
  await drain();
}

async function endsAsIfNothingWentWrong(sequence) {
  const scene = await departmentWithComments();

  for (const [number, step] of sequence.entries()) {
    await takeStep(scene, { ...step, number });
    await letQueueReact();
  }
  await sendEverything(scene.calls);

  expect(whatActionsSet(await readServer(scene.staff))).toEqual(whatActionsSet(scene.model));
  expect([...savedActions().filter(isWaiting), ...(await outboxOf(scene.staff))]).toEqual([]);
}

test(
  'through any mishaps, the server ends as if each action had run once, in order',
  () =>
    fc.assert(fc.asyncProperty(anySequence, endsAsIfNothingWentWrong).afterEach(quitApp), {
      seed: SEED,
      numRuns: SEQUENCES,
    }),
  SEQUENCES * 5000,
);
