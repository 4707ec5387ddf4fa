import { EventEmitter } from 'node:events';
import { Connection } from './connection';

function connect() {
  const calls = { ping: jest.fn(), terminate: jest.fn(), send: jest.fn() };
  const socket = Object.assign(new EventEmitter(), { bufferedAmount: 0, ...calls });
  return { socket, connection: new Connection(socket, 0) };
}

test('a quiet socket is pinged once, then dropped', () => {
  const { socket, connection } = connect();
  for (const ms of [24_000, 26_000, 59_000]) connection.checkAlive(ms);
  expect([socket.ping.mock.calls.length, socket.terminate.mock.calls.length]).toEqual([1, 0]);
  connection.checkAlive(61_000);
  expect(socket.terminate).toHaveBeenCalled();
});

test('any frame counts as a sign of life', () => {
  const { socket, connection } = connect();
  connection.admitFrame(50_000);
  connection.checkAlive(70_000);
  expect([socket.ping.mock.calls, socket.terminate.mock.calls]).toEqual([[], []]);
});

test('a burst of a hundred frames passes, and a long silence does not earn a larger one', () => {
  const { connection } = connect();
  const admitted = Array.from({ length: 150 }, () => connection.admitFrame(3_600_000));
  expect(admitted.filter(Boolean)).toHaveLength(100);
});

test('a socket has ten seconds to authenticate', () => {
  const { connection } = connect();
  expect([9000, 11_000].map((ms) => connection.isLateToAuthenticate(ms))).toEqual([false, true]);
});

test('a client that has stopped reading is dropped, not queued for', () => {
  const { socket, connection } = connect();
  socket.bufferedAmount = 2_000_000;
  connection.send('pong', {});
  expect([socket.send.mock.calls.length, socket.terminate.mock.calls.length]).toEqual([0, 1]);
});
