import { SOCKET_UNAUTHENTICATED } from '@frp/core';
import fc from 'fast-check';
import { far } from '@/test/scriptedSocket';
import { backoffMs } from './backoff';
import { LiveSocket } from './LiveSocket';

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const tokensSent = () => far.framesOf('auth').map(({ token }) => token);

let socket, renewToken, heard;

beforeEach(async () => {
  jest.useFakeTimers();
  let serial = 1;
  renewToken = jest.fn(async () => `token-${++serial}`);
  const token = async () => `token-${serial}`;
  socket = new LiveSocket({ url: 'wss://server.test/ws', token, renewToken });
  heard = [];
  for (const event of ['connected', 'disconnected']) socket.on(event, () => heard.push(event));
  socket.start();
  await pass(0);
});

afterEach(() => socket.stop());

test('the token is the first frame, and nothing is sent while there is no connection', () => {
  expect(far.sent).toEqual([{ event: 'auth', data: { token: 'token-1' } }]);
  far.drop();
  expect(socket.send('job.response', { offerId: '1', accept: true })).toBe(false);
});

test('waits grow from 1 to 15 seconds, and half of each is random', () => {
  const ranges = [0, 1, 2, 3, 4, 2000].map((failures) => [0, 1].map((r) => backoffMs(failures, r)));
  expect(ranges).toEqual([
    [500, 1000],
    [1000, 2000],
    [2000, 4000],
    [4000, 8000],
    [7500, 15000],
    [7500, 15000],
  ]);
});

test('a server that is down is tried ever more slowly, and found when it is back', async () => {
  far.mode = 'down';
  far.drop();
  await pass(60);
  expect(far.connections).toBeGreaterThanOrEqual(8);
  expect(far.connections).toBeLessThanOrEqual(12);
  far.mode = 'up';
  await pass(15);
  expect(heard).toEqual(['connected', 'disconnected', 'connected']);
});

test('the wait is skipped when the network comes back', async () => {
  far.mode = 'down';
  far.drop();
  await pass(60);
  far.mode = 'up';
  socket.check();
  await pass(0);
  expect(socket.isLive).toBe(true);
});

test('a quiet line that answers is kept', async () => {
  await pass(300);
  expect(far.connections).toBe(1);
  expect(far.framesOf('ping')).toHaveLength(30);
});

test('a line that dies without closing is noticed within 18 seconds and replaced', async () => {
  far.mode = 'silent';
  await pass(18);
  expect(socket.isLive).toBe(false);
  far.mode = 'up';
  await pass(1);
  expect(socket.isLive).toBe(true);
});

test('a connection that opens but never answers is given up', async () => {
  far.mode = 'silent';
  far.drop();
  await pass(22);
  expect(far.connections).toBe(3);
});

test('the token is renewed on the same connection before it runs out', async () => {
  await pass(899);
  expect(renewToken.mock.calls).toEqual([['token-1']]);
  expect(tokensSent()).toEqual(['token-1', 'token-2']);
  expect(heard).toEqual(['connected']);
});

test('a refused token is renewed, even when the first renewal finds no network', async () => {
  renewToken.mockRejectedValueOnce(new Error('offline'));
  far.drop(SOCKET_UNAUTHENTICATED);
  await pass(3);
  expect(tokensSent()).toEqual(['token-1', 'token-2']);
  expect(socket.isLive).toBe(true);
});

test('once stopped it stays closed', async () => {
  far.drop();
  socket.stop();
  socket.check();
  await pass(60);
  expect(far.connections).toBe(1);
});

test('after any run of faults it comes back, having announced each change once', async () => {
  const faults = {
    drop: () => far.drop(),
    expire: () => far.drop(SOCKET_UNAUTHENTICATED),
    down: () => (far.mode = 'down'),
    silent: () => (far.mode = 'silent'),
    up: () => (far.mode = 'up'),
    check: () => socket.check(),
  };
  const script = fc.array(fc.tuple(fc.constantFrom(...Object.keys(faults)), fc.nat(25)));
  const property = fc.asyncProperty(script, async (moves) => {
    for (const [fault, seconds] of moves) {
      faults[fault]();
      await pass(seconds);
    }
    far.mode = 'up';
    await pass(35);
    expect(socket.isLive).toBe(true);
    expect(heard.filter((event, index) => event === heard[index - 1])).toEqual([]);
  });
  await fc.assert(property, { seed: 5, numRuns: 50 });
});
