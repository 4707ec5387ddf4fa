import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import Pbf from 'pbf';
import { corner, IN_THE_LAKE, islandCorner, testTown } from '../../../testing/roads';
import { startServer } from '../../../testing/server';
import { tileAt } from '../src/basemap/tiles';
import { importMap } from '../src/map-import/import-map';

async function layersAt(server, point, zoom) {
  const [x, y, z] = tileAt(point, zoom);
  const reply = await fetch(`${server.url}/api/basemap/${z}/${x}/${y}`);
  const { layers } = new VectorTile(new Pbf(await reply.arrayBuffer()));
  const features = (name) =>
    Array.from({ length: layers[name]?.length ?? 0 }, (_, i) =>
      layers[name].feature(i).toGeoJSON(x, y, z),
    );
  return {
    features,
    names: (name) => features(name).map(({ properties }) => properties.name),
    covers: (name) =>
      features(name).some((area) => booleanPointInPolygon([point.lng, point.lat], area)),
  };
}

describe('with nothing imported', () => {
  let server;
  beforeAll(async () => (server = await startServer()));
  afterAll(() => server.stop());

  test.each([
    ['Makati', true, corner(2, 2)],
    ['Mactan', true, { lat: 10.3075, lng: 123.979 }],
    ['Baguio', true, { lat: 16.4023, lng: 120.596 }],
    ['Manila Bay', false, islandCorner(1, 1)],
    ['Laguna de Bay', false, { lat: 14.38, lng: 121.15 }],
  ])('%s is land: %s', async (_name, dry, point) => {
    expect((await layersAt(server, point, 11)).covers('land')).toBe(dry);
  });

  test('anyone gets outlines, place names and main roads that are marked as a sketch', async () => {
    const tile = await layersAt(server, corner(2, 2), 10);
    expect(tile.names('places')).toContain('Makati');
    expect(tile.features('cities')).toHaveLength(1);
    expect(tile.names('roads')).toContain('EDSA');
    expect(tile.features('roads').filter(({ properties }) => !properties.sketch)).toEqual([]);
  });

  test('a city added later is outlined, without turning its water into land', async () => {
    const bay = { lat: 13.17, lng: 123.85 };
    expect((await layersAt(server, bay, 9)).features('cities')).toEqual([]);
    const ring = [
      [123.7, 13.1],
      [123.9, 13.1],
      [123.9, 13.2],
      [123.7, 13.2],
      [123.7, 13.1],
    ];
    const outline = { type: 'Polygon', coordinates: [ring] };
    const admin = await server.user('admin');
    await admin
      .put('/admin/cities/legazpi', { name: 'Legazpi', timeZone: 'Asia/Manila', outline })
      .expect(200);
    const tile = await layersAt(server, bay, 9);
    expect(tile.features('cities')).toHaveLength(1);
    expect(tile.covers('land')).toBe(false);
  });

  test.each([
    ['15/0/0', 422],
    ['3/1.5/0', 422],
    ['3/-1/0', 422],
    ['3/x/0', 422],
    ['3/8/0', 404],
    ['0/0/0', 200],
  ])('tile %s is a %d', async (address, status) => {
    expect((await server.anonymous.get(`/basemap/${address}`)).status).toBe(status);
  });
});

describe('with roads imported', () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'frp-basemap-'));
  let server;

  beforeAll(async () => {
    const extract = testTown().save(join(dataDir, 'town.osm.pbf'));
    await importMap([extract], { mapDir: join(dataDir, 'map') }, () => {});
    server = await startServer({ env: { DATA_DIR: dataDir } });
  });
  afterAll(async () => {
    await server.stop();
    rmSync(dataDir, { recursive: true });
  });

  test('a street is one named line, and side streets appear only close up', async () => {
    const close = await layersAt(server, corner(3, 3), 14);
    expect(close.names('roads').filter((name) => name === 'Abenida 3')).toHaveLength(1);
    const far = await layersAt(server, corner(3, 3), 9);
    expect(far.names('roads')).toContain('Bayad Expressway');
    expect(far.names('roads')).not.toContain('Abenida 3');
    expect(far.names('roads')).not.toContain('EDSA');
  });

  test("draws the extract's lake, island and places", async () => {
    expect((await layersAt(server, IN_THE_LAKE, 13)).covers('water')).toBe(true);
    expect((await layersAt(server, islandCorner(1, 1), 14)).covers('land')).toBe(true);
    expect((await layersAt(server, islandCorner(4, 1), 14)).covers('land')).toBe(false);
    expect((await layersAt(server, corner(4.1, 4.1), 14)).names('places')).toContain(
      'Palengke ng <b>Halimbawa</b>',
    );
  });

  test('an extract whose only coast is an island does not drown the mainland', async () => {
    expect((await layersAt(server, corner(3, 3), 9)).covers('land')).toBe(true);
  });
});
