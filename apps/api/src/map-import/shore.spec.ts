import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import { assembleAreas, joinLines } from './lines';
import { landFromCoasts } from './shore';

const BOX = [0, 0, 10, 10] as const;
const line = (...numbers) => numbers.flatMap((x, i) => (i % 2 ? [] : [[x, numbers[i + 1]]]));
const isLand = (land, x, y) => booleanPointInPolygon([x, y], land);

test('land lies to the left of a coast, whichever way it runs', () => {
  const northward = landFromCoasts([line(4, 0, 4, 10)], BOX);
  expect([isLand(northward, 1, 5), isLand(northward, 9, 5)]).toEqual([true, false]);
  const southward = landFromCoasts([line(4, 10, 4, 0)], BOX);
  expect([isLand(southward, 1, 5), isLand(southward, 9, 5)]).toEqual([false, true]);
});

test('a strait stays open, and an island in it stays dry', () => {
  const island = line(4, 4, 6, 4, 6, 6, 4, 6, 4, 4);
  const land = landFromCoasts([line(2, 0, 2, 10), line(8, 10, 8, 0), island], BOX);
  expect([1, 3, 5, 7, 9].map((x) => isLand(land, x, 5))).toEqual([true, false, true, false, true]);
});

test('a bay that opens on one edge leaves all four corners dry', () => {
  const land = landFromCoasts([line(3, 0, 3, 4, 7, 4, 7, 0)], BOX);
  expect(line(1, 1, 9, 1, 9, 9, 1, 9).map(([x, y]) => isLand(land, x, y))).toEqual(
    Array(4).fill(true),
  );
  expect(isLand(land, 5, 2)).toBe(false);
});

test('a coast that the extract cut short, or two that contradict, give no land', () => {
  expect(landFromCoasts([line(4, 0, 4, 6)], BOX)).toBeUndefined();
  expect(landFromCoasts([line(2, 0, 2, 10), line(8, 0, 8, 10)], BOX)).toBeUndefined();
});

test('coasts are joined only head to tail, since their direction says where the land is', () => {
  const pieces = [line(1, 0, 2, 0), line(0, 0, 1, 0), line(3, 0, 2, 0)];
  expect(joinLines(pieces, { directed: true })).toEqual([line(0, 0, 1, 0, 2, 0), line(3, 0, 2, 0)]);
  expect(joinLines(pieces, { directed: false })).toEqual([line(0, 0, 1, 0, 2, 0, 3, 0)]);
});

test('a lake keeps its islet, and a ring that was cut open is dropped', () => {
  const outer = [line(0, 0, 4, 0, 4, 4), line(0, 0, 0, 4, 4, 4), line(7, 7, 8, 8, 9, 7)];
  const lakes = assembleAreas(outer, [line(1, 1, 2, 1, 2, 2, 1, 1)]);
  expect(lakes).toHaveLength(1);
  expect(lakes[0].coordinates).toHaveLength(2);
  expect([isLand(lakes[0], 3, 3), isLand(lakes[0], 1.8, 1.2)]).toEqual([true, false]);
});
