import type { Session } from '@frp/core';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { currentSession, storeSession } from './session';

export const http = axios.create({ baseURL: '/api', timeout: 30_000 });

const statusOf = (error: unknown): number | undefined =>
  isAxiosError(error) ? error.response?.status : undefined;

let refreshing: Promise<void> | undefined;

async function refresh({ refreshToken }: Session): Promise<void> {
  let next: Session | null = null;
  try {
    next = (await http.post<Session>('/auth/refresh', { refreshToken })).data;
  } catch (error) {
    // A dropped connection or a busy server is no reason to sign anyone out.
    if (statusOf(error) !== 401 && statusOf(error) !== 403) throw error;
  }
  // Someone may have signed out, or in, while the reply was on its way.
  if (currentSession()?.refreshToken === refreshToken) storeSession(next);
}

async function sendAs<T>(session: Session | null, request: AxiosRequestConfig): Promise<T> {
  const headers = session ? { Authorization: `Bearer ${session.accessToken}` } : {};
  return (await http.request<T>({ ...request, headers })).data;
}

/** Requests that meet a 401 together share one refresh, and each is sent once more. */
async function send<T>(request: AxiosRequestConfig): Promise<T> {
  const session = currentSession();
  try {
    return await sendAs<T>(session, request);
  } catch (error) {
    if (statusOf(error) !== 401 || !session) throw error;
    if (currentSession()?.accessToken === session.accessToken) {
      await (refreshing ??= refresh(session).finally(() => (refreshing = undefined)));
    }
    const renewed = currentSession();
    if (renewed?.user.id !== session.user.id) throw error;
    return sendAs<T>(renewed, request);
  }
}

export const api = {
  get: <T>(url: string, params?: object): Promise<T> => send({ url, params }),
  post: <T>(url: string, data?: object): Promise<T> => send({ url, data, method: 'POST' }),
  put: <T>(url: string, data: object): Promise<T> => send({ url, data, method: 'PUT' }),
};
