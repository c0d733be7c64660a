import axios, { type AxiosRequestConfig } from 'axios';
import { useConnectionStore } from '../../store/connection';
import { currentSession } from '../../store/session';
import { device } from '../device';
import { createSignal } from '../utils/signal';
import { isRefusal, noReplyError, replyError } from './errors';

export const TIMEOUT_MS = 15_000;

/** The server no longer accepts this token. */
export const tokenRefused = createSignal<string>();

export function authHeaders(token = currentSession()?.token): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** For a call that got no reply from our server. */
export function failWithoutReply(): never {
  useConnectionStore.setState({ serverAnswers: false });
  throw noReplyError();
}

/** Returns the body of a good reply, and throws an `ApiError` for any other. */
export function readReply<Body>(reply: { status: number; data: unknown }, token?: string): Body {
  const succeeded = reply.status < 300;
  // A campus Wi-Fi login page answers every request with a 200 and some HTML.
  const isOurs = reply.status === 204 || typeof reply.data === 'object';
  if (succeeded && !isOurs) failWithoutReply();

  useConnectionStore.setState({ serverAnswers: isOurs });
  if (succeeded) return reply.data as Body;

  const error = replyError(reply.status, reply.data);
  if (token && isRefusal(error, 'signed_out')) tokenRefused.emit(token);
  throw error;
}

async function send<Body>(
  request: AxiosRequestConfig,
  token = currentSession()?.token,
): Promise<Body> {
  const reply = await axios
    .request({
      ...request,
      baseURL: device().apiUrl,
      headers: authHeaders(token),
      timeout: TIMEOUT_MS,
      validateStatus: (status) => status > 0,
    })
    .catch(failWithoutReply);

  // Somebody else has signed in meanwhile, and the reply must not reach their screens or storage.
  const session = currentSession();
  if (token && session && session.token !== token) throw noReplyError();
  return readReply(reply, token);
}

/** JSON calls to our server, as the signed-in user. Only services use it. */
export const http = {
  get: <Body>(url: string, params?: object) => send<Body>({ method: 'GET', url, params }),
  post: <Body = void>(url: string, data: object = {}) => send<Body>({ method: 'POST', url, data }),
  postAs: (token: string, url: string) => send<void>({ method: 'POST', url, data: {} }, token),
  put: <Body = void>(url: string, data: object) => send<Body>({ method: 'PUT', url, data }),
  patch: <Body>(url: string, data: object) => send<Body>({ method: 'PATCH', url, data }),
  delete: <Body = void>(url: string, data?: object) => send<Body>({ method: 'DELETE', url, data }),
};
