/**
 * Random steps for the queue's property test. A staff step queues an action, and makes the same
 * change at once in `model`: the server as it would be had every action run once, in order.
 */
import { SPACES } from '@pinweek/contract';
import fc from 'fast-check';
import { isWaiting } from '../actions';
import { retryAction } from '../commands';
import { savedActions } from '../storage';
import { draftFile, killAndLaunch, queued, setNetwork, sweepUpload } from '.';

/** Counts from the newest, which is the likeliest to be still in the queue. */
const picked = (items, pick) => items.at(-1 - (pick % items.length));

/** Values that no other step uses, so that the final state shows which step set them. */
async function contentFor({ number, pick, flag }) {
  const file = flag ? await draftFile(`File ${number}.pdf`) : null;
  return { title: `Title ${number}`, body: `Body ${number}`, spaces: [picked(SPACES, pick)], file };
}

function onOneOf(list, act) {
  return async ({ model }, step) => {
    const target = picked(model[list], step.pick);
    if (target) await act(target, step, model);
  };
}

const staffSteps = {
  async post({ model }, step) {
    const content = await contentFor(step);
    model.notices.push({ id: await queued.post(content), ...content, commentsEnabled: true });
  },
  edit: onOneOf('notices', async (notice, step) => {
    const content = await contentFor(step);
    const changes = Object.fromEntries(step.fields.map((field) => [field, content[field]]));
    await queued.edit(notice, changes);
    Object.assign(notice, changes);
  }),
  switchComments: onOneOf('notices', async (notice, { flag }) => {
    await queued.switchComments(notice, flag);
    notice.commentsEnabled = flag;
  }),
  deleteNotice: onOneOf('notices', async (notice, _, model) => {
    await queued.deleteNotice(notice);
    model.notices = model.notices.filter((other) => other !== notice);
    model.comments = model.comments.filter(({ noticeId }) => noticeId !== notice.id);
  }),
  hide: onOneOf('comments', async (comment) => {
    await queued.hide(comment);
    comment.status = 'hidden';
  }),
  restore: onOneOf('comments', async (comment) => {
    await queued.restore(comment);
    comment.status = 'visible';
  }),
  deleteComment: onOneOf('comments', async (comment, _, model) => {
    await queued.deleteComment(comment);
    model.comments = model.comments.filter((other) => other !== comment);
  }),
  async switchSpace({ model }, { pick, flag }) {
    await queued.switchSpace(picked(SPACES, pick), flag);
    model.spaces[picked(SPACES, pick)].commentsEnabled = flag;
  },
};

const mishaps = {
  deliver: ({ calls }) => calls.deliver(),
  dropRequest: ({ calls }) => calls.dropRequest(),
  loseReply: ({ calls }) => calls.loseReply(),
  answer503: ({ calls }) => calls.answer503(),
  stayDown: ({ calls }) => calls.stayDown(),
  kill: ({ calls }) => killAndLaunch(calls),
  async killBeforeReply({ calls }) {
    await calls.withholdReply();
    await killAndLaunch(calls);
  },
  reconnect() {
    setNetwork(false);
    setNetwork(true);
  },
  async retry(_, { pick }) {
    const failed = savedActions().filter(({ state }) => state === 'failed');
    if (failed.length > 0) await retryAction(picked(failed, pick).id);
  },
  async sweep({ staff }) {
    const uploaded = savedActions().filter((action) => isWaiting(action) && action.fileKey);
    // An upload that a notice already has cannot be swept.
    await Promise.allSettled(uploaded.map(({ fileKey }) => sweepUpload(staff, fileKey)));
  },
};

const steps = { ...staffSteps, ...mishaps };
const MORE_OFTEN = ['post', 'edit', 'edit', 'edit', 'deliver', 'deliver', 'loseReply'];

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(steps), ...MORE_OFTEN),
  pick: fc.nat(2),
  flag: fc.boolean(),
  fields: fc.subarray(['title', 'body', 'spaces', 'file'], { minLength: 1 }),
});

export const anySequence = fc.array(anyStep, { maxLength: 40, size: 'max' });

export const takeStep = (scene, step) => steps[step.name](scene, step);
