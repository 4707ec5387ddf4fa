import { LIMITS } from '@frp/core';
import * as Location from 'expo-location';
import type { Locator } from './locator.types';

const options: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: LIMITS.pingEveryS * 1000,
  distanceInterval: 0,
};

export const locator: Locator = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,

  watch(onPosition, onProblem) {
    const subscription = Location.requestForegroundPermissionsAsync()
      .then(async ({ granted }) => {
        if (!granted) return onProblem('denied');
        return Location.watchPositionAsync(
          options,
          ({ coords }) => onPosition(coords),
          () => onProblem('unavailable'),
        );
      })
      .catch(() => onProblem('unavailable'));
    return () => void subscription.then((watching) => watching?.remove());
  },
};
