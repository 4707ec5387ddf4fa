import { dropUnseen, number, refuse, type Reader } from '../input';
import { FARE_WORDS } from '../wording/fares';

export const speedKmh: Reader<number> = number(3, 120);

const TYPED_SPEED = /^(\d+(?:\.\d*)?) ?(?:km ?\/ ?hr?|kph|kmh|kmph)?$/i;

/** A speed as people type it: `21`, `21.5 km/h`, `21kph`. */
export const typedSpeed: Reader<number> = (input) => {
  const typed = typeof input === 'string' ? dropUnseen(input).normalize('NFKC').trim() : '';
  const figure = TYPED_SPEED.exec(typed)?.[1];
  return figure === undefined ? refuse(FARE_WORDS.speedUnreadable) : speedKmh(Number(figure));
};

export const secondsAtSpeed = (distanceM: number, kmh: number): number =>
  Math.round((distanceM * 3.6) / kmh);
