import { SERVER_ORIGIN } from './origin';

export const API_URL = `${SERVER_ORIGIN}/api`;
export const SOCKET_URL = `${SERVER_ORIGIN.replace(/^http/, 'ws')}/ws`;

/** The full address of a path that the server gave, such as a photo's. */
export const serverUrl = (path: string): string => `${SERVER_ORIGIN}${path}`;
