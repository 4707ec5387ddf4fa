import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { corner, Sketch, testTown } from '../../../../testing/roads';
import { OperatorError } from '../common/operator-error';
import { engineConfig } from '../routing/engine-config';
import { MapVersions } from '../routing/map-versions';
import * as engine from '../routing/road-engine';
import { importMap } from './import-map';
import { Extract } from './pbf/extract';
import { writePbf } from './pbf/pbf-writer';

jest.mock('../routing/road-engine', () => {
  const actual = jest.requireActual('../routing/road-engine');
  return { ...actual, loadValhalla: jest.fn(actual.loadValhalla) };
});

const dir = fs.mkdtempSync(join(tmpdir(), 'frp-import-'));
const at = (name) => join(dir, name);
const mapDir = at('data/map');
const town = testTown().save(at('town.osm.pbf'));
const bytes = fs.readFileSync(town);
const said = [];
const run = (...files) => importMap(files, { mapDir }, (line) => said.push(line));
const versions = () => fs.readdirSync(`${mapDir}-versions`);

function file(name, content) {
  fs.writeFileSync(at(name), content);
  return at(name);
}

beforeAll(() => run(town));
afterAll(() => fs.rmSync(dir, { recursive: true }));

test('says each step and what it imported', () => {
  expect(said.filter((line) => /^\d\/5 /.test(line))).toHaveLength(5);
  expect(said.at(-1)).toMatch(/^Imported 158 roads and \d+ streets and places/);
});

test('what the writer writes, the reader reads back', () => {
  const { nodes, ways, relations } = testTown();
  const close = (node) => ({
    ...node,
    lat: expect.closeTo(node.lat, 6),
    lon: expect.closeTo(node.lon, 6),
  });
  expect([...new Extract(town).elements()]).toEqual([
    ...[...nodes.values()].map(close),
    ...ways,
    ...relations,
  ]);
});

test('builds a graph that drives on the right, though the extract has no border', async () => {
  const actor = new (engine.loadValhalla().Actor)(engineConfig(mapDir));
  const [found] = await actor.locate({
    ...engine.engineQuery([corner(3, 3)], 'car'),
    verbose: true,
  });
  expect(found.nodes[0].drive_on_right).toBe(true);
});

describe('a file that cannot be imported gets one sentence and changes nothing', () => {
  const unsorted = () => {
    writePbf(at('unsorted.osm.pbf'), [...testTown().nodes.values()].reverse());
    return at('unsorted.osm.pbf');
  };
  const placesOnly = () => {
    const sketch = new Sketch();
    sketch.node(corner(1, 1), { amenity: 'school', name: 'Paaralan' });
    return sketch.save(at('places.osm.pbf'));
  };
  const damaged = Buffer.from(bytes).fill(7, 200, 260);

  test.each([
    ['none', () => [], /Name one or more extracts/],
    ['missing', () => [at('absent.osm.pbf')], /absent\.osm\.pbf does not exist/],
    ['missing, after a good one', () => [town, at('absent.osm.pbf')], /does not exist/],
    ['a folder', () => [dir], /is not a file/],
    ['empty', () => [file('empty.osm.pbf', '')], /is not an OpenStreetMap PBF file/],
    ['XML', () => [file('map.osm', '<?xml version="1.0"?><osm/>')], /is not an OpenStreetMap PBF/],
    ['zeros', () => [file('zeros.osm.pbf', Buffer.alloc(99))], /is not an OpenStreetMap PBF/],
    ['cut in its header', () => [file('cut.osm.pbf', bytes.subarray(0, 9))], /is truncated/],
    ['cut by one byte', () => [file('cut.osm.pbf', bytes.subarray(0, -1))], /is truncated/],
    ['damaged inside', () => [file('bad.osm.pbf', damaged)], /bad\.osm\.pbf is damaged/],
    ['unsorted', () => [unsorted()], /is not sorted/],
    ['without roads', () => [placesOnly()], /There are no roads in .*places\.osm\.pbf/],
  ])('%s', async (_name, files, sentence) => {
    const before = [fs.readlinkSync(mapDir), versions()];
    const failure = await run(...files()).catch((error) => error);
    expect(failure).toBeInstanceOf(OperatorError);
    expect(failure.message).toMatch(sentence);
    expect([fs.readlinkSync(mapDir), versions()]).toEqual(before);
  });
});

test('says so on a platform without the engine', async () => {
  engine.loadValhalla.mockImplementationOnce(() => {
    throw new Error('Unsupported platform and architecture: win32/x64');
  });
  await expect(run(town)).rejects.toThrow(/Roads cannot be imported here.*win32\/x64/);
});

test('extracts that overlap count each road once', async () => {
  await run(town, town);
  expect(said.at(-1)).toMatch(/^Imported 158 roads/);
});

test('clears what a killed import left, and keeps an old import only while a server has it', async () => {
  const left = join(`${mapDir}-versions`, 'killed');
  fs.mkdirSync(left);
  fs.writeFileSync(join(left, 'held-by-99999999'), '');
  await run(town);
  expect(versions()).toHaveLength(1);

  const held = new MapVersions(mapDir).holdLive();
  await run(town);
  expect(versions()).toHaveLength(2);
  expect(fs.realpathSync(mapDir)).not.toBe(fs.realpathSync(held));
});
