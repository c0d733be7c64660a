import { server } from './server';

/**
 * `get`, `post` and the rest resolve to the reply's body, and reject on a refusal with
 * `{ status, code, message }`. `send` resolves to `{ status, body }` whatever the status.
 */
export function httpClient(token, { url } = server) {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};

  const fetchPath = (path, init = {}) =>
    fetch(url + path, { ...init, headers: { ...authorization, ...init.headers } });

  async function send(method, path, body) {
    const json = { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
    const reply = await fetchPath(path, {
      method,
      ...(body instanceof FormData ? { body } : json),
    });
    return { status: reply.status, body: reply.status === 204 ? undefined : await reply.json() };
  }

  const expectingSuccess = (method) => async (path, json) => {
    const { status, body } = await send(method, path, json);
    if (status >= 400) throw Object.assign(new Error(), { status, ...body });
    return body;
  };

  return {
    fetch: fetchPath,
    send,
    get: expectingSuccess('GET'),
    post: expectingSuccess('POST'),
    put: expectingSuccess('PUT'),
    patch: expectingSuccess('PATCH'),
    delete: expectingSuccess('DELETE'),
  };
}

export const signedOut = httpClient(null);

/** `expect(await refusalOf(student.open(notice))).toMatchObject({ status: 404 })` */
export async function refusalOf(request) {
  const outcome = await request.then(
    () => null,
    (error) => error,
  );
  if (!outcome) throw new Error('The request was not refused.');
  return { status: outcome.status, code: outcome.code, message: outcome.message };
}

/** How many replies had each status: `{ 201: 1, 409: 3 }`. */
export function tally(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
