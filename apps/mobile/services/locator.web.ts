import type { Locator } from './locator.types';

// expo-location's web build never reports a watch's errors, and throws when the watch is removed.
export const locator: Locator = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  watch(onPosition, onProblem) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => onPosition(coords),
      (error) => onProblem(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { enableHighAccuracy: true, maximumAge: 10_000 },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
