import fc from 'fast-check';
import { findOutline, outline, OUTLINE_MAX_POINTS } from './outline';
import { typedSpeed } from './speeds';

const box = (west, south, size) => [
  [west, south],
  [west + size, south],
  [west + size, south + size],
  [west, south + size],
  [west, south],
];
const RING = box(123.5, 13, 0.25);
const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });
const feature = (geometry) => ({ type: 'Feature', properties: {}, geometry });
const collection = (...shapes) => ({ type: 'FeatureCollection', features: shapes.map(feature) });
const POINT = { type: 'Point', coordinates: [123.6, 13.1] };
const SEEDED = { seed: 7, numRuns: 200 };

const star = (radii) =>
  radii.map((radius, n) => {
    const angle = (2 * Math.PI * n) / radii.length;
    return [123 + radius * Math.cos(angle), 13 + radius * Math.sin(angle)];
  });

test.each([
  ['a Feature', feature(polygon(RING))],
  ['a FeatureCollection', collection(polygon(RING))],
  ['a list of features, one with no geometry', [feature(null), feature(polygon(RING))]],
  ['a GeometryCollection', { type: 'GeometryCollection', geometries: [polygon(RING)] }],
  ['a MultiPolygon of one', { type: 'MultiPolygon', coordinates: [[RING]] }],
  ['a closed LineString', { type: 'LineString', coordinates: RING }],
  ['a closed MultiLineString', { type: 'MultiLineString', coordinates: [RING] }],
  ['altitudes', polygon(RING.map((corner, n) => [...corner, n]))],
  ['an unclosed ring', polygon(RING.slice(0, -1))],
  ['a clockwise ring', polygon(RING.toReversed())],
  ['double-clicked corners', polygon(RING.flatMap((corner) => [corner, corner]))],
  ['numbers in quotes', polygon(RING.map((corner) => corner.map(String)))],
  ['a repeat of the world', polygon(RING.map(([lng, lat]) => [lng - 360, lat]))],
])('%s gives the same outline as the plain polygon', (_, input) => {
  expect(outline(input)).toEqual({ ok: true, value: polygon(RING) });
});

test('several polygons are all kept, and a label point is counted as left out', () => {
  const island = box(124, 13, 0.125);
  expect(findOutline(collection(polygon(RING), POINT, polygon(island)))).toEqual({
    ok: true,
    value: { outline: { type: 'MultiPolygon', coordinates: [[RING], [island]] }, leftOut: 1 },
  });
});

test('a hole is kept and turned clockwise, even where it touches the shell', () => {
  const hole = [
    [123.5, 13.1],
    [123.6, 13.05],
    [123.6, 13.15],
    [123.5, 13.1],
  ];
  expect(outline(polygon(RING, hole))).toEqual({
    ok: true,
    value: polygon(RING, hole.toReversed()),
  });
});

test.each([
  ['swapped coordinates', polygon(RING.map((corner) => corner.toReversed())), /swapped/],
  ['UTM metres', polygon(box(580_000, 1_450_000, 9000)), /projected/],
  [
    'a bow tie',
    polygon([RING[0], RING[2], RING[1], RING[3]]),
    /crosses itself near latitude 13.125/,
  ],
  ['a hole across the shell', polygon(RING, box(123.7, 13.1, 0.1)), /crosses itself/],
  ['a hole outside the shell', polygon(RING, box(124, 13, 0.1)), /outside its polygon/],
  [
    'corners in a line',
    polygon([
      [123, 13],
      [123.1, 13.1],
      [123.3, 13.3],
    ]),
    /no area/,
  ],
  ['two corners', polygon([RING[0], RING[1], RING[0]]), /fewer than three/],
  ['an open line', { type: 'LineString', coordinates: RING.slice(0, -1) }, /does not end/],
  ['a point', collection(POINT), /only points/],
  ['an empty collection', collection(), /no shape/],
  ['a ring with no list around it', { type: 'Polygon', coordinates: RING }, /not nested/],
  ['a MultiPolygon called a Polygon', polygon([RING]), /not nested/],
  ['lat and lng objects', polygon([{ lat: 13, lng: 123 }]), /pair of numbers/],
  ['a misspelled type', { type: 'polygon', coordinates: [RING] }, /"polygon" is not/],
  ['TopoJSON', { type: 'Topology', arcs: [] }, /TopoJSON/],
  ['Esri JSON', { spatialReference: { wkid: 4326 }, features: [] }, /Esri/],
  ['too many points', polygon(star(Array(OUTLINE_MAX_POINTS + 1).fill(1))), /more than 50,000/],
  [
    'a comb that would take minutes to check',
    polygon([
      ...Array.from({ length: 20_001 }, (_, n) => [123 + (n % 2), 13 + n / 1e5]),
      [122, 13.1],
    ]),
    /too intricate/,
  ],
])('%s is refused with its cause', (_, input, cause) => {
  expect(outline(input)).toEqual({ ok: false, error: expect.stringMatching(cause) });
});

test('a ragged coastline with the most points allowed is accepted', () => {
  const coast = Array.from({ length: OUTLINE_MAX_POINTS }, (_, n) => 0.3 + 0.01 * Math.sin(n / 40));
  expect(outline(polygon(star(coast))).ok).toBe(true);
});

test('any star is accepted, and reading the result again changes nothing', () => {
  const radii = fc.array(fc.double({ min: 0.01, max: 1, noNaN: true }), {
    minLength: 3,
    maxLength: 60,
  });
  fc.assert(
    fc.property(radii, (lengths) => {
      const first = outline(polygon(star(lengths)));
      expect(first.ok && outline(first.value)).toEqual(first);
    }),
    SEEDED,
  );
});

test('exchanging any two corners of a circle is seen as a crossing', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(23), { minLength: 2, maxLength: 2 }), ([a, b]) => {
      const ring = star(Array(24).fill(0.1));
      [ring[a], ring[b]] = [ring[b], ring[a]];
      expect(outline(polygon(ring))).toMatchObject({ error: expect.stringMatching(/crosses/) });
    }),
    SEEDED,
  );
});

test('arbitrary JSON inside any GeoJSON type gets a sentence, never an exception', () => {
  const type = fc.constantFrom(
    'Polygon',
    'MultiPolygon',
    'LineString',
    'MultiLineString',
    'Feature',
    'FeatureCollection',
  );
  fc.assert(
    fc.property(type, fc.jsonValue(), (name, junk) => {
      const input = { type: name, coordinates: junk, features: junk, geometry: junk };
      expect(outline(input)).toEqual({ ok: false, error: expect.any(String) });
    }),
    SEEDED,
  );
});

test('speeds are read as people type them', () => {
  expect(['21', ' 21 km/h', '21kph', '21.0'].map(typedSpeed)).toEqual(
    Array(4).fill({ ok: true, value: 21 }),
  );
  expect(['', '0', '21 mph', '2,1', '500'].filter((typed) => typedSpeed(typed).ok)).toEqual([]);
});
