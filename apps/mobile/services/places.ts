import { straightLineM, type LatLng, type Place, type Point } from '@frp/core';

/** A position fix wanders by about this much while the phone lies still. */
const SAME_SPOT_M = 25;

export const isSameSpot = (a: LatLng, b: LatLng): boolean => straightLineM(a, b) <= SAME_SPOT_M;

export const pointOf = ({ name, area, lat, lng }: Place): Point => ({
  text: area === '' ? name : `${name}, ${area}`,
  lat,
  lng,
});

/** `SM Megamall, Ortigas, Mandaluyong` reads as a name over its area. */
export function splitLabel(text: string): { name: string; area: string } {
  const [name = text, ...area] = text.split(', ');
  return { name, area: area.join(', ') };
}

export const plainPoint = ({ text, lat, lng }: Point): Point => ({ text, lat, lng });

/** For an address with no note of its own: a block and lot is the part most worth keeping. */
export const withNote = ({ text }: Point, note: string | undefined): string =>
  note ? `${note}, ${text}` : text;
