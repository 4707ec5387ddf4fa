import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import type { Polygon, Position } from 'geojson';

type Line = Position[];

const start = (line: Line): string => String(line[0]);
const end = (line: Line): string => String(line.at(-1));

export const isRing = (line: Line): boolean => line.length > 3 && start(line) === end(line);

/** Joins lines that meet end to end. Unless `directed`, a line may be turned round to fit. */
export function joinLines(lines: readonly Line[], { directed }: { directed: boolean }): Line[] {
  const unused = new Set(lines);
  const meeting = new Map<string, Line[]>();
  for (const line of lines) {
    for (const tip of [start(line), end(line)]) {
      meeting.set(tip, [...(meeting.get(tip) ?? []), line]);
    }
  }

  const extend = (joined: Line, onward: (line: Line) => string): Line => {
    while (!isRing(joined)) {
      const tip = end(joined);
      const fits = (line: Line): boolean => unused.has(line) && (!directed || onward(line) === tip);
      const next = meeting.get(tip)?.find(fits);
      if (!next) break;
      unused.delete(next);
      for (const point of (start(next) === tip ? next : next.toReversed()).slice(1)) {
        joined.push(point);
      }
    }
    return joined;
  };

  const joined: Line[] = [];
  for (const line of unused) {
    unused.delete(line);
    joined.push(extend(extend([...line], start).reverse(), end).reverse());
  }
  return joined;
}

/** A multipolygon's areas, from its members' lines. Rings that the extract cut open are dropped. */
export function assembleAreas(outer: readonly Line[], inner: readonly Line[]): Polygon[] {
  const rings = (lines: readonly Line[]): Line[] =>
    joinLines(lines, { directed: false }).filter(isRing);
  const holes = rings(inner);
  return rings(outer).map((ring) => {
    const shell: Polygon = { type: 'Polygon', coordinates: [ring] };
    const own = holes.filter(([point]) => point && booleanPointInPolygon(point, shell));
    return { type: 'Polygon', coordinates: [ring, ...own] };
  });
}
