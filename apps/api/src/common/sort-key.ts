import { randomBytes } from 'node:crypto';

const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, '0');

const thisProcess = randomBytes(3).toString('hex');
let made = 0;

/** Sorts before every key made at or after `time`, and after every earlier one. */
export const sortKeyFloor = (time: Date): string => hex(time.getTime(), 12);

/** An id that sorts by `time` to the millisecond, where an ObjectId sorts only to the second. */
export function sortKey(time: Date): string {
  made = (made + 1) % 16 ** 6;
  return sortKeyFloor(time) + thisProcess + hex(made, 6);
}
