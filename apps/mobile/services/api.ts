import type { AxiosRequestConfig } from 'axios';
import { isFailure } from './failure';
import { send } from './http';
import { refuseSession, renewAccessToken } from './session';
import { readTokens } from './tokens';

export { ApiFailure, failureMessage, isFailure, type ApiFailureCode } from './failure';

export type RequestOptions = Pick<AxiosRequestConfig, 'params' | 'signal' | 'timeout' | 'headers'>;

const bearing = (request: AxiosRequestConfig, token: string | undefined): AxiosRequestConfig => ({
  ...request,
  headers: { ...request.headers, Authorization: token && `Bearer ${token}` },
});

async function sendSignedIn<T>(request: AxiosRequestConfig): Promise<T> {
  const held = await readTokens();
  try {
    return await send<T>(bearing(request, held?.accessToken));
  } catch (error) {
    if (!isFailure(error, 'unauthenticated', 'account_blocked')) throw error;
    // One user's request is never repeated in the name of whoever signed in after them.
    if ((await readTokens())?.userId !== held?.userId) throw error;
    if (error.code === 'account_blocked') return refuseSession(error);
    return send<T>(bearing(request, await renewAccessToken(held?.accessToken)));
  }
}

const withBody =
  (method: string) =>
  <T>(url: string, data?: unknown, options?: RequestOptions): Promise<T> =>
    sendSignedIn<T>({ ...options, method, url, data });

const withoutBody =
  (method: string) =>
  <T>(url: string, options?: RequestOptions): Promise<T> =>
    sendSignedIn<T>({ ...options, method, url });

/** The server, as the signed-in user. Each call gives the body or throws an `ApiFailure`. */
export const api = {
  get: withoutBody('GET'),
  delete: withoutBody('DELETE'),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
};
