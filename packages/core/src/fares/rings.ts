export type Corner = [lng: number, lat: number];

/** A closed ring: its last corner repeats its first. */
export type Ring = [Corner, ...Corner[]];

interface Edge {
  from: Corner;
  to: Corner;
  west: number;
  east: number;
}

/** Comparisons left. Shared by all of an outline's checks, so that none can hold the server up. */
export interface Budget {
  steps: number;
}

/** Positive when `point` is left of the line from `from` to `to`, and zero when it is on it. */
const side = (from: Corner, to: Corner, point: Corner): number =>
  (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);

/** In square degrees: about what rounding leaves of a point that lies exactly on an edge. */
const NOTHING = 1e-13;

const straddles = (a: number, b: number): boolean =>
  (a > NOTHING && b < -NOTHING) || (a < -NOTHING && b > NOTHING);

const edgesOf = (ring: Ring): Edge[] =>
  ring.slice(1).map((to, index) => {
    const from = ring[index] as Corner;
    return { from, to, west: Math.min(from[0], to[0]), east: Math.max(from[0], to[0]) };
  });

/** 1 for a ring that runs anticlockwise, -1 for clockwise, and 0 for one that encloses nothing. */
export function winding(ring: Ring): number {
  const area = edgesOf(ring).reduce((sum, { from, to }) => sum + side(ring[0], from, to), 0);
  return Math.abs(area) > NOTHING ? Math.sign(area) : 0;
}

function crossingOf(a: Edge, b: Edge): Corner | undefined {
  const [start, end] = [side(b.from, b.to, a.from), side(b.from, b.to, a.to)];
  if (!straddles(start, end) || !straddles(side(a.from, a.to, b.from), side(a.from, a.to, b.to))) {
    return undefined;
  }
  const along = start / (start - end);
  return [a.from[0] + (a.to[0] - a.from[0]) * along, a.from[1] + (a.to[1] - a.from[1]) * along];
}

/**
 * Where two edges cross. Edges that only touch, as surveyed boundaries' often do, pass.
 * Sweeps from west to east: Turf's `kinks` compares every pair, which takes minutes on a coastline.
 */
export function findCrossing(rings: Ring[], budget: Budget): Corner | undefined {
  const edges = rings.flatMap(edgesOf).sort((a, b) => a.west - b.west);
  for (const [index, edge] of edges.entries()) {
    for (let next = index + 1; next < edges.length; next++) {
      const other = edges[next] as Edge;
      if (other.west >= edge.east) break;
      if (--budget.steps < 0) return undefined;
      const crossing = crossingOf(edge, other);
      if (crossing) return crossing;
    }
  }
  return undefined;
}

function encloses(ring: Ring, point: Corner): boolean {
  let inside = false;
  for (let index = 1; index < ring.length; index++) {
    const [from, to] = [ring[index - 1] as Corner, ring[index] as Corner];
    const rises = to[1] > point[1];
    if (from[1] > point[1] !== rises && side(from, to, point) > 0 === rises) inside = !inside;
  }
  return inside;
}

/** For rings that do not cross. A hole may touch its shell, so one corner inside is enough. */
export const liesWithin = (hole: Ring, shell: Ring, budget: Budget): boolean =>
  hole.some((corner) => (budget.steps -= shell.length) < 0 || encloses(shell, corner));
