import { mkdirSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';
import { ImportedPlacesWriter } from '../places/imported-places';
import { MapVersions } from '../routing/map-versions';
import { FeatureSorter, type Builders } from './feature-sorter';
import { buildGraph, requireEngine } from './graph-builder';
import { GroundBuilder } from './ground-builder';
import { Extract } from './pbf/extract';
import { mergedElements } from './pbf/merge';
import { PbfWriter } from './pbf/pbf-writer';
import { startStep, type Progress, type Say } from './progress';
import { Shapes } from './shapes';
import { TileBuilder } from './tile-builder';

const ELEMENTS_PER_REPORT = 10_000;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
const counted = (count: number): string => count.toLocaleString('en');

/** One pass over the extracts. Returns how many roads they have, and one file that has them all. */
function readExtracts(
  extracts: Extract[],
  builders: Builders,
  workDir: string,
  progress: Progress,
): { roadCount: number; extract: string } {
  const [first, second] = extracts;
  // Valhalla doubles the roads that two files share, so it is given the files merged.
  const merged = second && new PbfWriter(join(workDir, 'merged.osm.pbf'));
  const shapes = new Shapes(workDir);
  const sorter = new FeatureSorter(shapes, builders);
  const bytes = sum(extracts.map((extract) => extract.bytes));
  try {
    let count = 0;
    for (const element of mergedElements(extracts)) {
      sorter.add(element);
      merged?.add(element);
      if (++count % ELEMENTS_PER_REPORT > 0) continue;
      progress(sum(extracts.map((extract) => extract.bytesRead)) / bytes);
    }
    merged?.flush();
  } finally {
    shapes.close();
  }
  return { roadCount: sorter.roadCount, extract: resolve((merged ?? first)?.file ?? '') };
}

async function build(extracts: Extract[], mapDir: string, say: Say): Promise<string> {
  const workDir = join(mapDir, 'work');
  mkdirSync(workDir);
  const places = new ImportedPlacesWriter(mapDir);
  const tiles = new TileBuilder(workDir);
  const ground = new GroundBuilder(workDir);

  const names = extracts.map(({ file }) => file).join(', ');
  const reading = startStep(say, `1/5 Reading ${names}`);
  const { roadCount, extract } = readExtracts(
    extracts,
    { places, tiles, ground },
    workDir,
    reading,
  );
  if (roadCount === 0) {
    throw new OperatorError(
      `There are no roads in ${names}. Import it together with an extract that has some.`,
    );
  }
  startStep(say, '2/5 Indexing streets and places');
  const placeCount = await places.finish();
  tiles.write(mapDir, startStep(say, '3/5 Drawing the base map'));
  startStep(say, '4/5 Recording the shore and the ground covered');
  ground.write(mapDir);
  const boxes = ground.coverage.boxes();
  await buildGraph(
    { extract, boxes, mapDir, workDir },
    startStep(say, '5/5 Building the road graph'),
  );

  rmSync(workDir, { recursive: true });
  return `${counted(roadCount)} roads and ${counted(placeCount)} streets and places`;
}

/** Builds the extracts into a new import, and makes it the live one only once it is whole. */
export async function importMap(
  files: string[],
  { mapDir }: Pick<Settings, 'mapDir'>,
  say: Say = console.log,
): Promise<void> {
  if (files.length === 0) {
    throw new OperatorError('Name one or more extracts: npm run roads -- FILE.osm.pbf');
  }
  const extracts = files.map((file) => new Extract(file));
  requireEngine();

  const versions = new MapVersions(mapDir);
  const dir = versions.begin();
  let summary: string;
  try {
    summary = await build(extracts, dir, say);
  } catch (error) {
    versions.discard(dir);
    throw error;
  }
  versions.publish(dir);
  say(`Imported ${summary}. The server uses them from its next start.`);
}
