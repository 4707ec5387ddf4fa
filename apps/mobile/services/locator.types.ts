import type { LatLng } from '@frp/core';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Fix extends LatLng {
  /** Degrees from north; 0 when unknown. */
  heading: number;
}

export type LocationProblem = 'denied' | 'unavailable' | 'timeout';

export interface Coordinates {
  latitude: number;
  longitude: number;
  heading: number | null;
}

/** What the platform supplies. Asking for a position prompts for permission where needed. */
export interface Locator {
  permission(): Promise<LocationPermission>;
  /** Gives a function that stops watching. */
  watch(
    onPosition: (coordinates: Coordinates) => void,
    onProblem: (problem: LocationProblem) => void,
  ): () => void;
}
