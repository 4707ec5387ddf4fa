import { device, locationObject } from '../device';

export const Accuracy = { High: 4 };

export const getForegroundPermissionsAsync = async () => ({
  granted: device.locationGranted,
  status: device.locationGranted ? 'granted' : 'denied',
});

export const requestForegroundPermissionsAsync = getForegroundPermissionsAsync;

export async function watchPositionAsync(_options, listener) {
  device.positionListeners.add(listener);
  if (device.position) listener(locationObject(device.position));
  return { remove: () => device.positionListeners.delete(listener) };
}
