import { randomUUID } from 'node:crypto';
import { sample } from '../files/testing/samples';
import { httpClient, signedOut } from './http';
import { lastCodeFor, server } from './server';
import { changesDelivered, openSocket } from './socket';

export const newEmail = () => `${randomUUID()}@example.edu`;

/** Somebody signed in on one phone, with what they can do there. */
function person(session, through = server) {
  const { token, user } = session;
  const http = httpClient(token, through);
  const me = () => http.get('/me');

  async function draft(fields = {}) {
    const { departmentId } = await me();
    return {
      id: randomUUID(),
      departmentId,
      title: 'Lab moved',
      body: 'Now in B12.',
      spaces: ['ug'],
      ...fields,
    };
  }

  /** Uploads a file of dev/testing/samples, or else the given bytes. */
  function upload(name = 'timetable.pdf', bytes = sample(name)) {
    const form = new FormData();
    form.set('name', name);
    form.set('file', new Blob([bytes]));
    return http.post('/uploads', form);
  }

  async function postFile(name, bytes) {
    const { fileKey } = await upload(name, bytes);
    return http.post('/notices', await draft({ fileKey }));
  }

  /** Opens a socket that hears nothing of what was done before. */
  async function listen(options) {
    await changesDelivered(through);
    return openSocket(token, through, options);
  }

  const page = (query = {}) => http.get(`/notices?${new URLSearchParams(query)}`);

  return {
    ...http,
    id: user.id,
    email: user.email,
    token,
    me,
    /** The same person, talking to another server process. */
    through: (otherServer) => person(session, otherServer),
    listen,
    join: (code, options = {}) => http.post('/join', { code, ...options }),
    draft,
    postNotice: async (fields) => http.post('/notices', await draft(fields)),
    page,
    board: async (query) => (await page(query)).notices,
    open: (notice) => http.get(`/notices/${notice.id}`),
    edit: (notice, changes) => http.patch(`/notices/${notice.id}`, changes),
    deleteNotice: (notice) => http.delete(`/notices/${notice.id}`),
    view: (notice) => http.post(`/notices/${notice.id}/view`),
    download: (notice) => http.post(`/notices/${notice.id}/download`),
    upload,
    postFile,
    react: (notice, emoji) => http.post(`/notices/${notice.id}/reactions`, { emoji }),
    comment: (notice, text = 'Which room?', id = randomUUID()) =>
      http.post(`/notices/${notice.id}/comments`, { id, text }),
    comments: async (notice) => (await http.get(`/notices/${notice.id}/comments`)).comments,
    deleteComment: (comment) => http.delete(`/comments/${comment.id}`),
    report: (comment) => http.post(`/comments/${comment.id}/report`),
    hide: (comment) => http.post(`/comments/${comment.id}/hide`),
    restore: (comment) => http.post(`/comments/${comment.id}/restore`),
    moderation: () => http.get('/moderation'),
  };
}

/** With a known address, this is the same user on another phone. */
export async function signIn(email = newEmail()) {
  await signedOut.post('/auth/request-code', { email });
  return person(await signedOut.post('/auth/verify', { email, code: lastCodeFor(email) }));
}

/** Somebody with a name and a role, in no department. */
export async function newUser(profile = {}) {
  const user = await signIn();
  await user.patch('/me', { displayName: 'Sam Okafor', role: 'student', ...profile });
  return user;
}
