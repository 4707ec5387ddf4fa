import { accept, isRecord, refuse, type Reading } from '../input';
import { OUTLINE_WORDS as WORDS } from '../wording/fares';

/** What a GeoJSON value holds, with its coordinates not yet checked. */
export interface Shapes {
  /** Each should be a list of rings. */
  polygons: unknown[];
  /** Points and open lines, which enclose nothing. */
  leftOut: number;
}

const listed = (value: unknown): unknown[] => (Array.isArray(value) ? value : [value]);

function isLoop(line: unknown): boolean {
  const [first, last] = [listed(listed(line)[0]), listed(listed(line).at(-1))];
  return listed(line).length > 1 && first[0] === last[0] && first[1] === last[1];
}

/** Finds the areas in a geometry, a Feature, a collection of either, or a plain list of them. */
export function shapesIn(input: unknown): Reading<Shapes> {
  const polygons: unknown[] = [];
  let openLines = 0;
  let points = 0;

  // Iterating over a growing queue keeps the file's order and cannot overflow the stack.
  const queue = [...listed(input)];
  const add = (list: unknown[], values: unknown): void =>
    listed(values).forEach((value) => list.push(value));
  const addLine = (line: unknown): void => {
    if (isLoop(line)) polygons.push([line]);
    else openLines++;
  };

  for (const node of queue) {
    if (node == null) continue;
    if (!isRecord(node)) return refuse(WORDS.notGeoJson);
    const { type, coordinates } = node;
    if (type === 'FeatureCollection') add(queue, node.features);
    else if (type === 'GeometryCollection') add(queue, node.geometries);
    else if (type === 'Feature') queue.push(node.geometry);
    else if (type === 'Polygon') polygons.push(coordinates);
    else if (type === 'MultiPolygon') add(polygons, coordinates);
    else if (type === 'LineString') addLine(coordinates);
    else if (type === 'MultiLineString') listed(coordinates).forEach(addLine);
    else if (type === 'Point' || type === 'MultiPoint') points++;
    else if (type === 'Topology') return refuse(WORDS.topoJson);
    else if (typeof type === 'string') return refuse(WORDS.unknownType(type.slice(0, 40)));
    else return refuse('spatialReference' in node ? WORDS.esriJson : WORDS.notGeoJson);
  }

  const drawn = polygons.filter((rings) => listed(rings).length > 0);
  if (drawn.length > 0) return accept({ polygons: drawn, leftOut: openLines + points });
  if (openLines > 0) return refuse(WORDS.openLine);
  return refuse(points > 0 ? WORDS.onlyPoints : WORDS.noShapes);
}
