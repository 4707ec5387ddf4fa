import { straightLineM, type LatLng } from '@frp/core';
import type { Areas } from '../areas';
import type { Entry } from '../entry';
import type { ImportedPlaces } from '../import-files';
import { pointAt } from '../street-map';
import { nameKey } from '../text/fold';
import { extentOf, groupBy } from './groups';
import { mergeNamed, type Named } from './tags';

export interface StreetWay extends Named {
  /** A longitude and a latitude for each point. */
  coordinates: Float32Array;
}

const POINT_EVERY_M = 40;
/** On a longer street, the middle is too far from the ends to price a trip from. */
const PRICEABLE_SPAN_M = 600;
const ONE_DISTRICT_SPAN_M = 2_500;
/** Ways of one name are one street when they touch the same or neighbouring cells of this size. */
const CELL_DEGREES = 0.003;

/** Keeps the way's own nodes, where its junctions are, and fills the gaps between them. */
export function streetWay(named: Named, line: readonly LatLng[]): StreetWay {
  const coordinates = line.flatMap((to, at) => {
    const from = line[at - 1] ?? to;
    const steps = Math.max(1, Math.ceil(straightLineM(from, to) / POINT_EVERY_M));
    return Array.from({ length: steps }, (_, step) => {
      const share = (step + 1) / steps;
      return [from.lng + (to.lng - from.lng) * share, from.lat + (to.lat - from.lat) * share];
    }).flat();
  });
  return { ...named, coordinates: Float32Array.from(coordinates) };
}

const pointsOf = ({ coordinates }: StreetWay): LatLng[] =>
  Array.from({ length: coordinates.length / 2 }, (_, id) => pointAt(coordinates, id));

const CELLS_PER_ROW = 1_000_000;
const AROUND = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column),
);

const cellOf = ({ lat, lng }: LatLng): number =>
  Math.floor(lat / CELL_DEGREES) * CELLS_PER_ROW + Math.floor(lng / CELL_DEGREES);

/** Splits namesakes into the runs of ways that hang together. */
function runsOf(ways: StreetWay[]): StreetWay[][] {
  const cells = new Map(ways.map((way) => [way, new Set(pointsOf(way).map(cellOf))]));
  const unreached = new Set([...cells.values()].flatMap((set) => [...set]));
  const runOfCell = new Map<number, number>();
  for (const start of unreached) {
    // A Set's loop also visits what is added on the way, which makes this a flood fill.
    const run = new Set([start]);
    for (const cell of run) {
      unreached.delete(cell);
      runOfCell.set(cell, start);
      for (const step of AROUND) if (unreached.has(cell + step)) run.add(cell + step);
    }
  }
  return groupBy(ways, (way) => String(runOfCell.get([...cells.get(way)!][0]!)));
}

const midpointOf = ({ coordinates }: StreetWay): LatLng =>
  pointAt(coordinates, Math.floor(coordinates.length / 4));

const spanOf = (ways: StreetWay[]): number => extentOf(ways.flatMap(pointsOf)).spanM;

const isStray = ({ spanM }: { spanM: number }): boolean => spanM <= PRICEABLE_SPAN_M;

interface Stretch {
  ways: StreetWay[];
  area: string;
  /** Whether the whole street is short, beyond this town too. */
  isShort: boolean;
}

/** The street's own point that is nearest the middle of its ways. */
function middleOf(ways: StreetWay[]): LatLng {
  const points = ways.flatMap(pointsOf);
  const { centre } = extentOf(points);
  return points.reduce((best, point) =>
    straightLineM(point, centre) < straightLineM(best, centre) ? point : best,
  );
}

/** A street's part in each town that it runs through. */
function stretchesOf(run: StreetWay[], areas: Areas): Stretch[] {
  const townOf = (way: StreetWay): string => areas.townAt(midpointOf(way)) ?? '';
  const parts = groupBy(run, townOf)
    .map((ways) => ({ ways, town: townOf(ways[0]!), spanM: spanOf(ways) }))
    .sort((a, b) => b.spanM - a.spanM);
  const [main, ...others] = parts;
  // Borders are known only roughly, so a short way over one proves nothing.
  const [strays, long] = [others.filter(isStray), others.filter((part) => !isStray(part))];
  const whole = { ...main!, ways: [main!, ...strays].flatMap(({ ways }) => ways) };
  const isShort = spanOf(run) <= PRICEABLE_SPAN_M;
  return [whole, ...long].map(({ ways, town, spanM }) => ({
    ways,
    isShort,
    area: spanM > ONE_DISTRICT_SPAN_M ? town : areas.areaAt(middleOf(ways), town),
  }));
}

/** One entry for each street in each town, however many ways the map draws it with. */
export function assembleStreets(all: readonly StreetWay[], areas: Areas): ImportedPlaces {
  const streetPoints = new Float32Array(all.reduce((sum, way) => sum + way.coordinates.length, 0));
  let filled = 0;
  const entries = groupBy(all, ({ name }) => nameKey(name)).flatMap((namesakes) => {
    const stretches = runsOf(namesakes).flatMap((run) => stretchesOf(run, areas));
    // Two rows that read the same would be a guess for the customer, so they become one.
    return groupBy(stretches, ({ area }) => area).map((alike): Entry => {
      const ways = alike.flatMap((stretch) => stretch.ways);
      const { area, isShort } = alike[0]!;
      const first = filled / 2;
      for (const { coordinates } of ways) {
        streetPoints.set(coordinates, filled);
        filled += coordinates.length;
      }
      const needsPin = !isShort || alike.length > 1;
      return {
        ...mergeNamed(ways),
        ...middleOf(ways),
        area,
        needsPin,
        points: [first, filled / 2],
      };
    });
  });
  return { entries, streetPoints };
}
