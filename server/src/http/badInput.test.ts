import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boardWithNotice, refusalOf, signedOut } from '../testing';

const { staff, student, notice, path } = await boardWithNotice();

async function postRaw(body, type = 'application/json') {
  const reply = await staff.fetch('/notices', {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  return { status: reply.status, ...(await reply.json()) };
}

test.for(['{"title":', 'null', '[]', '"text"', ''])('the body %j is refused', async (body) => {
  expect(await postRaw(body)).toMatchObject({ status: 400, code: 'invalid_input' });
});

test('a body that is not sent as JSON is refused', async () => {
  expect(await postRaw('title=Hello', 'text/plain')).toMatchObject({
    status: 400,
    message: 'The request must be a JSON object.',
  });
});

test('broken JSON is named as the cause', async () => {
  expect(await postRaw('{"title": "Lab moved",}')).toMatchObject({
    message: 'The request is not valid JSON.',
  });
});

test('text in a Windows encoding is refused rather than posted with letters missing', async () => {
  const draft = JSON.stringify(await staff.draft({ title: 'Café closed' }));

  expect(await postRaw(Buffer.from(draft, 'latin1'))).toMatchObject({
    status: 400,
    message: 'The request must be encoded as UTF-8.',
  });
});

test('a body over 100 KB is refused', async () => {
  const refusal = await refusalOf(staff.postNotice({ body: 'x'.repeat(103_000) }));

  expect(refusal).toMatchObject({ status: 413, code: 'too_large' });
});

test.for([
  ["The title can't be empty.", () => staff.postNotice({ title: ' \n ' })],
  [
    'The title can have at most 120 characters.',
    () => staff.postNotice({ title: 'x'.repeat(121) }),
  ],
  ['Choose at least one space.', () => staff.edit(notice, { spaces: [] })],
  ['The space must be ug, pg or alumni.', () => staff.post(`${path}/codes/phd/regenerate`)],
  ['That id is not valid.', () => staff.open({ id: '42' })],
  ["The request couldn't be read.", () => staff.open({ id: '%E0%A4%A' })],
  ['That page marker is not valid.', () => staff.board({ cursor: 'nonsense' })],
  ['A search must be text.', () => staff.get('/notices?q=a&q=b')],
  [
    "The department's name needs at least 3 characters.",
    () => staff.post('/departments', { name: ' Ph ' }),
  ],
  [
    'Enter an email address, like you@example.edu.',
    () => signedOut.post('/auth/request-code', { email: 'a@example.edu,b@example.edu' }),
  ],
])('a mistake is named: %s', async ([message, request]) => {
  expect(await refusalOf(request())).toEqual({ status: 400, code: 'invalid_input', message });
});

test('an unknown address is refused in the usual form', async () => {
  expect(await refusalOf(staff.get('/nothing'))).toMatchObject({ status: 404, code: 'not_found' });
});

const oddCharacter = fc.constantFrom(
  '\0',
  '\ud800',
  '\\',
  "'",
  '%',
  '{',
  '\n',
  '\u202e',
  'İ',
  'ﷺ',
  'a',
  '7',
);
const oddText = fc.oneof(fc.string({ unit: oddCharacter }), fc.string({ unit: 'binary' }));
const SEEDED = { seed: 7, numRuns: 40 };

const validBodies = {
  'POST /auth/verify': { email: 'a@example.edu', code: '000000' },
  'PATCH /me': { displayName: 'A', role: 'staff', pushEnabled: true, phone: '', memberNumber: '' },
  'POST /join': { code: 'ABCDEFGHJK', leaveCurrent: false },
  'POST /notices': await staff.draft({ fileKey: null }),
  'PATCH /notices/:notice': {
    title: 'A',
    body: '',
    spaces: ['ug'],
    fileKey: null,
    commentsEnabled: true,
  },
  'PATCH /:department/members/:student': { space: 'ug' },
  'POST /:department/invitations': { email: 'a@example.edu' },
  'POST /:department/transfer': { userId: student.id },
  'PUT /push/registration': { token: 'sixteen characters' },
};

const fillIn = (route) =>
  route.replace(':notice', notice.id).replace('/:department', path).replace(':student', student.id);

test.for(Object.entries(validBodies))(
  'no value in a field of %s is a server error',
  async ([route, valid]) => {
    const [method, address] = fillIn(route).split(' ');
    const anyField = fc.constantFrom(...Object.keys(valid));

    const property = fc.asyncProperty(
      anyField,
      fc.oneof(oddText, fc.jsonValue()),
      async (field, value) => {
        const reply = await staff.send(method, address, { ...valid, [field]: value });
        expect(reply.status).toBeLessThan(500);
      },
    );

    await fc.assert(property, SEEDED);
  },
);

test.for(['/notices?q=', '/notices?cursor=', '/:department/members?group=ug&q='])(
  'no text after %s is a server error',
  async (route) => {
    const property = fc.asyncProperty(oddText, async (text) => {
      const reply = await staff.send(
        'GET',
        fillIn(route) + encodeURIComponent(text.toWellFormed()),
      );
      expect(reply.status).toBeLessThan(500);
    });

    await fc.assert(property, SEEDED);
  },
);
