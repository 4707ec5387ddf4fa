/** The phone under the app: what the mocked native packages read and write. */
export const device = {
  keychain: new Map<string, string>(),
  online: true,
  connectionListeners: new Set<(state) => void>(),
  locationGranted: true,
  /** Null while the phone has no fix. */
  position: null as { lat: number; lng: number; heading?: number } | null,
  positionListeners: new Set<(location) => void>(),
};

export const connectionState = () => ({
  isConnected: device.online,
  isInternetReachable: device.online,
});

export function setOnline(online: boolean) {
  device.online = online;
  device.connectionListeners.forEach((listener) => listener(connectionState()));
}

export const locationObject = ({ lat, lng, heading = -1 }) => ({
  coords: { latitude: lat, longitude: lng, heading },
});

export function moveTo(position: NonNullable<typeof device.position>) {
  device.position = position;
  device.positionListeners.forEach((listener) => listener(locationObject(position)));
}

export function resetDevice() {
  device.keychain.clear();
  device.positionListeners.clear();
  device.locationGranted = true;
  device.position = null;
  setOnline(true);
}
