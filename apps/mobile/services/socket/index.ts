import { SOCKET_URL } from '../config';
import { accessToken, renewAccessToken } from '../session';
import { LiveSocket } from './LiveSocket';

export const socket = new LiveSocket({
  url: SOCKET_URL,
  token: accessToken,
  renewToken: renewAccessToken,
});
