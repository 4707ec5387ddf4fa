import { accept, INPUT_WORDS, refuse, type Reader, type Reading } from '../input';
import { OUTLINE_WORDS as WORDS } from '../wording/fares';
import { shapesIn } from './geojson';
import type { Outline } from './models';
import { findCrossing, liesWithin, winding, type Budget, type Corner, type Ring } from './rings';

export const OUTLINE_MAX_POINTS = 50_000;
const MAX_COMPARISONS = 20_000_000;

/** Web maps repeat the world sideways, and some save the longitude of the copy that was drawn on. */
const MAX_REPEATED_LNG = 900;

interface Allowance extends Budget {
  points: number;
}

export interface FoundOutline {
  outline: Outline;
  /** Points and open lines that came with the areas. */
  leftOut: number;
}

const quoted = (value: unknown): string => String(JSON.stringify(value)).slice(0, 60);

const figure = (value: unknown): unknown =>
  typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value) ? Number(value) : value;

function readCorner(input: unknown): Reading<Corner> {
  if (typeof input === 'number') return refuse(WORDS.badNesting);
  const [lng, lat] = Array.isArray(input) ? input.slice(0, 2).map(figure) : [];
  if (Array.isArray(lng)) return refuse(WORDS.badNesting);
  if (typeof lng !== 'number' || typeof lat !== 'number' || !Number.isFinite(lng + lat)) {
    return refuse(WORDS.badPosition(quoted(input)));
  }
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= MAX_REPEATED_LNG) {
    return accept([Math.abs(lng) > 180 ? lng - 360 * Math.round(lng / 360) : lng, lat]);
  }
  const swapped = Math.abs(lng) <= 90 && Math.abs(lat) <= 180;
  return refuse((swapped ? WORDS.swapped : WORDS.projected)(`[${lng}, ${lat}]`));
}

const same = (a: Corner, b?: Corner): boolean => a[0] === b?.[0] && a[1] === b[1];

function readRing(input: unknown, allowance: Allowance): Reading<Ring> {
  if (!Array.isArray(input)) return refuse(WORDS.badNesting);
  if ((allowance.points -= input.length) < 0) {
    return refuse(WORDS.tooManyPoints(OUTLINE_MAX_POINTS));
  }
  const corners: Corner[] = [];
  for (const entry of input) {
    const corner = readCorner(entry);
    if (!corner.ok) return corner;
    if (!same(corner.value, corners.at(-1))) corners.push(corner.value);
  }
  const [first] = corners;
  if (!first) return refuse(WORDS.noShapes);
  if (!same(first, corners.at(-1))) corners.push(first);
  return corners.length < 4 ? refuse(WORDS.tooFewCorners(first)) : accept(corners as Ring);
}

function readPolygon(input: unknown, allowance: Allowance): Reading<Ring[]> {
  if (!Array.isArray(input)) return refuse(WORDS.badNesting);
  const rings: Ring[] = [];
  for (const entry of input) {
    const ring = readRing(entry, allowance);
    if (!ring.ok) return ring;
    rings.push(ring.value);
  }

  const crossing = findCrossing(rings, allowance);
  if (crossing) return refuse(WORDS.crossing(crossing));
  const [shell, ...holes] = rings as [Ring, ...Ring[]];
  const stray = holes.find((hole) => !liesWithin(hole, shell, allowance));
  if (allowance.steps < 0) return refuse(WORDS.tooIntricate);
  if (stray) return refuse(WORDS.strayHole(stray[0]));

  for (const ring of rings) {
    const turn = winding(ring);
    if (turn === 0) return refuse(WORDS.noArea(ring[0]));
    // RFC 7946 has shells run anticlockwise and holes clockwise.
    if (turn > 0 !== (ring === shell)) ring.reverse();
  }
  return accept(rings);
}

/** Turns GeoJSON as map tools save it into one clean outline, or says what is wrong with it. */
export function findOutline(input: unknown): Reading<FoundOutline> {
  const shapes = shapesIn(input);
  if (!shapes.ok) return shapes;
  const allowance = { points: OUTLINE_MAX_POINTS, steps: MAX_COMPARISONS };
  const polygons: Ring[][] = [];
  for (const entry of shapes.value.polygons) {
    const polygon = readPolygon(entry, allowance);
    if (!polygon.ok) return polygon;
    polygons.push(polygon.value);
  }
  const [only, second] = polygons;
  return accept({
    outline:
      only && !second
        ? { type: 'Polygon', coordinates: only }
        : { type: 'MultiPolygon', coordinates: polygons },
    leftOut: shapes.value.leftOut,
  });
}

export const outline: Reader<Outline> = (input) => {
  if (input == null) return refuse(INPUT_WORDS.required);
  const found = findOutline(input);
  return found.ok ? accept(found.value.outline) : found;
};

export const polygonsOf = (shape: Outline): number[][][][] =>
  shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates;
