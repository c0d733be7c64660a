import { hasExpired } from '@pinweek/contract';
import { newAction } from './actions';
import { overlayComments, overlayDepartment, overlayModeration } from './overlayComments';
import { overlayBoard, overlayNotice, overlayNotices } from './overlayNotices';

const author = { id: 'anita', displayName: 'Dr Anita Rao' };
const lab = { id: 'lab', title: 'Lab moved', spaces: ['ug'], commentsEnabled: true };
const exam = { ...lab, id: 'exam', title: 'Exam timetable' };
const comment = { id: 'room', noticeId: 'lab', status: 'visible', createdAt: '2027-01-07T09:00Z' };
const file = { path: 'outbox/anita/plan.pdf', name: 'Plan.pdf', kind: 'pdf' };

const action = (type, payload) => newAction({ type, payload }, 'physics');
const edit = (noticeId, changes) => action('editNotice', { noticeId, changes });
const onComment = (type) => action(type, { noticeId: 'lab', commentId: 'room' });
const post = (noticeId, fields = {}) =>
  action('createNotice', {
    noticeId,
    title: 'New',
    body: '',
    spaces: ['ug'],
    file: null,
    ...fields,
  });

const ugBoard = (notices, actions) => overlayBoard(notices, actions, { author, space: 'ug' });

test('unsent posts head the board, newest first, each with its action', () => {
  const [first, second] = [post('first'), post('second')];

  expect(ugBoard([lab], [first, second])).toMatchObject([
    { id: 'second', unsent: second, authorName: 'Dr Anita Rao' },
    { id: 'first', unsent: first },
    lab,
  ]);
});

test('an unsent post shows only in its own spaces', () => {
  expect(ugBoard([], [post('new', { spaces: ['pg'] })])).toEqual([]);
});

test('a failed post stays on the board', () => {
  expect(ugBoard([], [{ ...post('new'), state: 'failed' }])).toHaveLength(1);
});

test('a post does not expire while it waits', () => {
  const [shown] = ugBoard([], [{ ...post('new'), createdAt: '2020-01-01T00:00:00Z' }]);

  expect(hasExpired(shown, Date.now())).toBe(false);
});

test("a post that the server already lists shows once, as the server's", () => {
  expect(ugBoard([lab], [post('lab')])).toEqual([lab]);
});

test('a notice that no action touches stays the same object', () => {
  const [, untouched] = ugBoard([lab, exam], [edit('lab', { title: 'Lab cancelled' })]);

  expect(untouched).toBe(exam);
});

test('edits and switches show in the order in which they were made', () => {
  const actions = [
    edit('lab', { title: 'Earlier', body: 'Room 214' }),
    action('toggleComments', { noticeId: 'lab', commentsEnabled: false }),
    edit('lab', { title: 'Later' }),
  ];

  expect(overlayNotices([lab], actions)).toMatchObject([
    { title: 'Later', body: 'Room 214', commentsEnabled: false },
  ]);
});

test('a file that is waiting to be sent is shown from the phone', () => {
  expect(overlayNotices([lab], [edit('lab', { file })])).toMatchObject([
    { attachment: { name: 'Plan.pdf' }, localFilePath: file.path },
  ]);
});

test('an edit that takes a notice out of a space takes it off that board', () => {
  expect(ugBoard([lab, exam], [edit('lab', { spaces: ['pg'] })])).toEqual([exam]);
});

test('a notice that is being deleted is gone from its own screen', () => {
  const actions = [action('deleteNotice', { noticeId: 'lab' })];

  expect(overlayNotice(lab, actions, { author, noticeId: 'lab' })).toBeNull();
});

test('an unsent post can be opened', () => {
  expect(overlayNotice(undefined, [post('new')], { author, noticeId: 'new' }).title).toBe('New');
});

test.each(['failed', 'done'])("a %s action leaves the server's word standing", (state) => {
  const actions = [edit('lab', { title: 'Lab cancelled' }), onComment('deleteComment')].map(
    (waiting) => ({ ...waiting, state }),
  );

  expect(overlayNotices([lab], actions)).toEqual([lab]);
  expect(overlayComments([comment], actions)).toEqual([comment]);
});

test.each([
  [['hideComment'], [{ status: 'hidden' }]],
  [['hideComment', 'restoreComment'], [{ status: 'visible' }]],
  [['hideComment', 'deleteComment'], []],
])('after %j, the comments read %j', (types, expected) => {
  expect(overlayComments([comment], types.map(onComment))).toMatchObject(expected);
});

test('a reported comment that is dealt with moves down among the latest', () => {
  const moderation = { reported: [comment], reportedTotal: 1, latest: [] };

  expect(overlayModeration(moderation, [onComment('hideComment')])).toMatchObject({
    reported: [],
    reportedTotal: 0,
    latest: [{ id: 'room', status: 'hidden' }],
  });
});

test('deleting a notice takes its comments out of Moderation', () => {
  const moderation = { reported: [comment], reportedTotal: 1, latest: [] };

  expect(overlayModeration(moderation, [action('deleteNotice', { noticeId: 'lab' })])).toEqual({
    reported: [],
    reportedTotal: 0,
    latest: [],
  });
});

test("a space's switch moves at once, and the others stay", () => {
  const department = { spaces: { ug: { commentsEnabled: true }, pg: { commentsEnabled: true } } };
  const actions = [action('toggleComments', { space: 'pg', commentsEnabled: false })];

  expect(overlayDepartment(department, actions).spaces).toEqual({
    ug: { commentsEnabled: true },
    pg: { commentsEnabled: false },
  });
});
