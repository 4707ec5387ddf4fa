import { device, moveTo } from '@/test/device';
import { currentPosition, watchPosition } from './location';

const CUBAO = { lat: 14.6194, lng: 121.0511 };

beforeEach(() => jest.useFakeTimers());
const settle = () => jest.advanceTimersByTimeAsync(0);

test('the (0, 0) of a phone with no fix yet is passed over, and the GPS is released', async () => {
  device.position = { lat: 0, lng: 0 };
  const located = currentPosition();
  await settle();
  moveTo(CUBAO);
  expect(await located).toEqual({ ok: true, fix: { ...CUBAO, heading: 0 } });
  await settle();
  expect(device.positionListeners.size).toBe(0);
});

test('a denied permission is told apart from a slow fix', async () => {
  const slow = currentPosition(5_000);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(await slow).toEqual({ ok: false, problem: 'timeout' });

  device.locationGranted = false;
  expect(await currentPosition()).toEqual({ ok: false, problem: 'denied' });
});

test('a watch stopped while the permission prompt is up does not stay on', async () => {
  watchPosition(jest.fn(), jest.fn())();
  await settle();
  expect(device.positionListeners.size).toBe(0);
});
