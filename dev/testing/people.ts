/** People who act through the real API, to set the scene for a test or to check what it did. */
import { randomInt, randomUUID } from 'node:crypto';
import { globalAgent } from 'node:http';
import type {
  Attachment,
  Comment,
  CommentPage,
  Emoji,
  Invitation,
  NewNotice,
  Notice,
  NoticeChanges,
  NoticePage,
  Role,
  SignIn,
  Space,
  SpaceCode,
  User,
} from '@pinweek/contract';
import axios from 'axios';
import type { TestFile } from './files';

type WithId = { id: string };
type NoticeFields = Partial<NewNotice> & { file?: TestFile };
export type Person = ReturnType<typeof actingAs>;

/** Set by the test run's global set-up. */
export const serverUrl = () => process.env.TEST_SERVER_URL as string;

/** A run signs in more people than the server allows from one network. */
const anyAddress = () => `192.0.2.${randomInt(256)}`;

async function send<Reply>(method: string, url: string, data?: unknown, token?: string) {
  const reply = await axios<Reply>({
    baseURL: serverUrl(),
    method,
    url,
    data,
    headers: { Authorization: token && `Bearer ${token}`, 'X-Forwarded-For': anyAddress() },
    // The phone's connections are cut when its app quits. These stay open.
    httpAgent: globalAgent,
    maxRedirects: 0,
    proxy: false,
    validateStatus: null,
  });
  if (reply.status < 400) return reply.data;
  throw new Error(`${method} ${url} answered ${reply.status}: ${JSON.stringify(reply.data)}`);
}

function actingAs({ token, user }: SignIn) {
  const call = <Reply = unknown>(method: string, url: string, data?: unknown) =>
    send<Reply>(method, url, data, token);
  const department = `/departments/${user.departmentId}`;

  function upload({ name, bytes }: TestFile) {
    const form = new FormData();
    form.append('name', name);
    form.append('file', new Blob([new Uint8Array(bytes)]), 'upload');
    return call<Attachment>('POST', '/uploads', form);
  }

  async function post({ file, ...fields }: NoticeFields = {}) {
    const attachment = file && (await upload(file));
    return call<Notice>('POST', '/notices', {
      id: randomUUID(),
      departmentId: user.departmentId,
      title: 'Lab moved',
      spaces: ['ug'],
      fileKey: attachment?.fileKey,
      ...fields,
    });
  }

  async function joinCode(space: Space) {
    const { codes } = await call<{ codes: SpaceCode[] }>('GET', `${department}/codes`);
    return codes.find((code) => code.space === space)!.code;
  }

  return {
    token,
    user,
    call,
    me: () => call<User>('GET', '/me'),

    joinCode,
    regenerateCode: (space: Space) => call('POST', `${department}/codes/${space}/regenerate`),
    invite: (email: string) => call<Invitation>('POST', `${department}/invitations`, { email }),

    upload,
    post,
    edit: ({ id }: WithId, changes: NoticeChanges) =>
      call<Notice>('PATCH', `/notices/${id}`, changes),
    deleteNotice: ({ id }: WithId) => call('DELETE', `/notices/${id}`),
    board: async () => (await call<NoticePage>('GET', '/notices')).notices,
    notice: ({ id }: WithId) => call<Notice>('GET', `/notices/${id}`),
    view: ({ id }: WithId) => call('POST', `/notices/${id}/view`),
    download: ({ id }: WithId) => call('POST', `/notices/${id}/download`),
    react: ({ id }: WithId, emoji: Emoji | null) =>
      call('POST', `/notices/${id}/reactions`, { emoji }),

    comment: ({ id }: WithId, text: string) =>
      call<Comment>('POST', `/notices/${id}/comments`, { id: randomUUID(), text }),
    comments: async ({ id }: WithId) =>
      (await call<CommentPage>('GET', `/notices/${id}/comments`)).comments,
    report: ({ id }: WithId) => call('POST', `/comments/${id}/report`),
    hide: ({ id }: WithId) => call('POST', `/comments/${id}/hide`),
    restore: ({ id }: WithId) => call('POST', `/comments/${id}/restore`),
    deleteComment: ({ id }: WithId) => call('DELETE', `/comments/${id}`),
  };
}

/** Tests share one server, so each person gets an address of their own. */
export const unusedEmail = () => `${randomUUID().slice(0, 8)}@example.edu`;

export async function codeEmailedTo(email: string): Promise<string> {
  const { code } = await send<{ code: string }>('GET', `/dev/inbox/${encodeURIComponent(email)}`);
  return code;
}

/** With a new address, this is somebody who has not yet given a name or a role. */
export async function signIn(email = unusedEmail()): Promise<Person> {
  await send('POST', '/auth/request-code', { email });
  const code = await codeEmailedTo(email);
  return actingAs(await send<SignIn>('POST', '/auth/verify', { email, code }));
}

/** `person.user` is a snapshot. This is the same person with a newer one. */
const withUser = ({ token }: Person, user: User) => actingAs({ token, user });

/** Somebody with a name and a role, in no department. */
export async function newcomer(role: Role, displayName = 'Sam Okafor'): Promise<Person> {
  const person = await signIn();
  return withUser(person, await person.call('PATCH', '/me', { displayName, role }));
}

export async function ownerOf(name: string, displayName = 'Dr Anita Rao'): Promise<Person> {
  const owner = await newcomer('staff', displayName);
  await owner.call('POST', '/departments', { name });
  return withUser(owner, await owner.me());
}

export async function studentOf(staff: Person, space: Space, displayName?: string) {
  const student = await newcomer('student', displayName);
  const code = await staff.joinCode(space);
  return withUser(student, await student.call('POST', '/join', { code }));
}

export async function colleagueOf(owner: Person, displayName = 'Dr Erik Lind') {
  const colleague = await newcomer('staff', displayName);
  const { id } = await owner.invite(colleague.user.email);
  return withUser(colleague, await colleague.call('POST', `/invitations/${id}/accept`, {}));
}

/** A new department with an empty board: its owner, and a student in each space. */
export async function physics() {
  const staff = await ownerOf('Physics');
  const [ug, pg, alumni] = await Promise.all([
    studentOf(staff, 'ug', 'Mira Patel'),
    studentOf(staff, 'pg', 'Jonas Weber'),
    studentOf(staff, 'alumni', 'Grace Lin'),
  ]);
  return { staff, ug, pg, alumni };
}
