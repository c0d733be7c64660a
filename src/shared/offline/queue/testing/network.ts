/** Holds each write that the phone makes, until the test says what becomes of it. */
import { EventEmitter, once } from 'node:events';
import axios from 'axios';
import { useQueueStore } from '../../../../store/queue';
import { device } from '../../../device';
import { msUntilDue } from '../failures';
import { nextInLine } from '../order';
import { savedActions } from '../storage';

const reachServer = axios.getAdapter('http');
const changes = new EventEmitter();
useQueueStore.subscribe(() => changes.emit('change'));

afterEach(() => {
  axios.defaults.adapter = reachServer;
});

/** For a condition on the queue or on its held calls. */
async function until(isTrue) {
  while (!isTrue()) await once(changes, 'change');
}

const next = () => nextInLine(savedActions());
const broken = () => Promise.reject(new Error('The connection broke.'));
const UNAVAILABLE = { code: 'unavailable', message: 'The server is busy.' };

/** Moves the fake clock through each backoff that comes before the condition is true. */
export async function skipBackoffUntil(isTrue) {
  while (!isTrue()) {
    const change = once(changes, 'change');
    if (next()?.nextTryAt) jest.advanceTimersByTime(msUntilDue(next(), Date.now()));
    await change;
  }
}

export function holdCalls() {
  let held = [];
  const firstHeld = () => held.find(({ request }) => !request.signal?.aborted);

  axios.defaults.adapter = (request) => {
    const isFromPhone = axios.getUri(request).startsWith(`${device().apiUrl}/`);
    if (!isFromPhone || request.method === 'get') return reachServer(request);
    return new Promise((settle) => {
      held.push({ request, settle });
      changes.emit('change');
    });
  };

  /** Undefined when the queue has nothing to send. */
  async function nextCall() {
    await skipBackoffUntil(() => firstHeld() || !next());
    return firstHeld();
  }

  async function takeCall() {
    const call = await nextCall();
    held = held.filter((other) => other !== call);
    return call;
  }

  /** Resolves once the queue has taken the result in. */
  async function settleNext(reply) {
    const call = await takeCall();
    if (!call) return;
    const replied = reply(call.request);
    call.settle(replied);
    await Promise.allSettled([replied]);
    await until(() => firstHeld() || !next() || next().nextTryAt);
  }

  const answer = (status, body) =>
    settleNext(async () => ({ status, data: JSON.stringify(body), headers: {} }));
  const answer503 = () => answer(503, UNAVAILABLE);

  return {
    nextCall,
    /** For a write that does not go through the queue. */
    untilHeld: () => until(firstHeld),
    answer,
    answer503,
    deliver: () => settleNext(reachServer),
    dropRequest: () => settleNext(broken),
    loseReply: () => settleNext((request) => reachServer(request).then(broken)),

    /** Enough failures in a row to use up an action's tries. */
    async stayDown() {
      for (let tries = 0; tries < 5; tries += 1) await answer503();
    },

    /** The server acts on the call, and the phone is left waiting for its reply. */
    async withholdReply() {
      const call = await takeCall();
      if (call) await reachServer(call.request);
    },

    /** For when the app that made the held calls has been killed. */
    forget() {
      held = [];
    },

    /** Lets the held calls through, and all that follow. */
    release() {
      axios.defaults.adapter = reachServer;
      held.splice(0).forEach(({ request, settle }) => settle(reachServer(request)));
    },
  };
}
