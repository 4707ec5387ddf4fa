import type { LatLng } from '../basics/geo';

export const PLACE_WORDS = {
  junction: (street: string, other: string) => `${street} corner ${other}`,
  near: (landmark: string, street?: string) =>
    street ? `${street} near ${landmark}` : `Near ${landmark}`,
  /** With no landmark or street to go by, the numbers let a driver use any navigation app. */
  pinAt: ({ lat, lng }: LatLng, area: string) =>
    `${area || 'Pinned location'} (${lat.toFixed(5)}, ${lng.toFixed(5)})`,
} as const;
