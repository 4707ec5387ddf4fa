import { FAILURE_WORDS } from '@frp/core';
import { AxiosError } from 'axios';
import { COMMON } from '@/strings/common';
import { device } from '@/test/device';
import { signInAs } from '@/test/render';
import { server } from '@/test/server';
import { waitFor } from '@testing-library/react-native';
import { api } from './api';
import { closeSession, onSessionRefused } from './session';
import { readTokens } from './tokens';

const refused = jest.fn();
onSessionRefused(refused);

let user;
beforeEach(async () => {
  refused.mockClear();
  user = await signInAs();
});

const refreshes = () => server.requests('POST /auth/refresh');

describe('an access token that has run out', () => {
  beforeEach(() => server.accessTokens.clear());

  test('is refreshed once however many requests failed', async () => {
    const answers = await Promise.all(Array.from({ length: 10 }, () => api.get('/me')));
    expect(answers).toEqual(Array(10).fill(user));
    expect(refreshes()).toHaveLength(1);
  });

  test('is not refreshed again for a 401 that arrives after the refresh', async () => {
    const release = server.holdNext('GET /orders');
    const slow = api.get('/orders');
    await api.get('/me');
    release();
    expect(await slow).toEqual({ items: [] });
    expect(refreshes()).toHaveLength(1);
  });

  test('signs the user out when the refresh is refused', async () => {
    server.refreshTokens.clear();
    await expect(api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(refused).toHaveBeenCalledTimes(1);
    expect(device.keychain.size).toBe(0);
  });

  test.each(['offline', 'timeout', 'unavailable', 'too_fast'])(
    'keeps the user signed in when the refresh meets %s',
    async (code) => {
      server.failNext('POST /auth/refresh', code);
      await expect(api.get('/me')).rejects.toMatchObject({ code, transient: true });
      expect(refused).not.toHaveBeenCalled();
      expect(await api.get('/me')).toEqual(user);
    },
  );

  test('leaves no token behind when the user signs out during the refresh', async () => {
    const release = server.holdNext('POST /auth/refresh');
    const request = api.get('/me');
    await waitFor(() => expect(refreshes()).toHaveLength(1));
    await closeSession();
    release();
    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(device.keychain.size).toBe(0);
  });

  test("never repeats one user's request as the next user", async () => {
    const release = server.holdNext('POST /me/deletion');
    const request = api.post('/me/deletion');
    await waitFor(() => expect(server.requests('POST /me/deletion')).toHaveLength(1));
    await closeSession();
    const next = await signInAs();
    release();
    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(server.requests('POST /me/deletion')).toHaveLength(1);
    expect(await readTokens()).toMatchObject({ userId: next.id });
  });
});

test('a blocked account is signed out with the reason', async () => {
  server.failNext('GET /me', 'account_blocked');
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'account_blocked' });
  expect(refused.mock.calls[0][0].message).toBe(FAILURE_WORDS.account_blocked);
  expect(device.keychain.size).toBe(0);
});

test.each([
  ['offline', COMMON.offline, true],
  ['timeout', COMMON.timeout, true],
  ['wrong_state', FAILURE_WORDS.wrong_state, false],
])('a request that meets %s fails with a sentence', async (code, message, transient) => {
  server.failNext('GET /me', code);
  await expect(api.get('/me')).rejects.toMatchObject({ code, message, transient });
});

test("a proxy's error page is not shown, and its 401 signs nobody out", async () => {
  server.on('GET /me', () => {
    const response = { status: 401, headers: {}, data: '<html>Sign in to this Wi-Fi</html>' };
    throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, undefined, null, response);
  });
  await expect(api.get('/me')).rejects.toMatchObject({ message: FAILURE_WORDS.unavailable });
  expect(refused).not.toHaveBeenCalled();
});
