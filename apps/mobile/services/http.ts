import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { API_URL } from './config';
import { recheckConnection } from './connection';
import { toApiFailure } from './failure';

export const http = axios.create({
  baseURL: API_URL,
  timeout: 12_000,
  // There are no cookies, and looking for one delays every request in a browser.
  withXSRFToken: false,
  transitional: { clarifyTimeoutError: true },
});

/** One request, with no token of its own. Gives the body or throws an `ApiFailure`. */
export async function send<T>(request: AxiosRequestConfig): Promise<T> {
  try {
    return (await http.request<T>(request)).data;
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error as unknown)) throw error;
    if (!error.response) recheckConnection();
    throw toApiFailure(error);
  }
}
