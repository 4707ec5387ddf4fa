import { isPosition, type LatLng, type Point } from '../basics/geo';
import { LIMITS } from '../basics/limits';
import { INPUT_WORDS as WORDS } from '../wording/input';
import { number, text } from './readers';
import { accept, isRecord, refuse, type Reader } from './reading';

export const latitude: Reader<number> = number(-90, 90);
export const longitude: Reader<number> = number(-180, 180);
export const placeText: Reader<string> = text({ max: LIMITS.placeTextChars });

export const position: Reader<LatLng> = (input) => {
  if (!isRecord(input)) return refuse(input == null ? WORDS.required : WORDS.notPosition);
  const { lat, lng } = input;
  return typeof lat === 'number' && typeof lng === 'number' && isPosition({ lat, lng })
    ? accept({ lat, lng })
    : refuse(WORDS.notPosition);
};

/** `LAT,LNG`, as a query string gives a position. */
export const positionPair: Reader<LatLng> = (input) => {
  const parts = typeof input === 'string' ? input.split(',') : [];
  if (parts.length !== 2 || parts.some((part) => part.trim() === '')) {
    return refuse(input == null ? WORDS.required : WORDS.notPosition);
  }
  return position({ lat: Number(parts[0]), lng: Number(parts[1]) });
};

export const point: Reader<Point> = (input) => {
  const spot = position(input);
  if (!spot.ok) return spot;
  const label = placeText((input as Record<string, unknown>).text);
  return label.ok ? accept({ text: label.value, ...spot.value }) : refuse(WORDS.badLabel);
};
