import * as Notifications from 'expo-notifications';
import { advanced, anOrder } from '@/test/orders';
import { push } from '.';
import { statusAlert } from './alerts';

const PAYLOAD = { title: 'New message', body: 'At the gate', path: '/chat/7' };

beforeEach(() => jest.clearAllMocks());

test('a message for the registered account is raised on the device and handed to listeners', async () => {
  const handler = jest.fn();
  const stop = push.onMessage(handler);
  await push.register('me');
  await push.send('me', PAYLOAD);
  stop();
  await push.send('me', PAYLOAD);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      content: expect.objectContaining({ body: 'At the gate', data: { path: '/chat/7' } }),
    }),
  );
  expect(handler.mock.calls).toEqual([[{ ...PAYLOAD, opened: false }]]);
});

test('nothing is raised for another account, and signing out clears what was', async () => {
  await push.register('me');
  await push.send('someone else', PAYLOAD);
  await push.register(null);
  await push.send('me', PAYLOAD);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('nobody is alerted to their own action', () => {
  const placed = anOrder({ type: 'food', status: 'placed' });
  const told = (order) =>
    ['customer', 'driver', 'restaurant'].filter((role) => statusAlert(role, order));
  expect(told(placed)).toEqual(['restaurant']);
  expect(told(advanced(placed, ['ready']))).toEqual(['customer', 'driver']);
  expect(told(advanced(placed, ['picked_up']))).toEqual(['customer']);
});
