import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { COUNTRY } from '@frp/core';
import { OperatorError } from '../common/operator-error';
import type { Box } from '../routing/coverage';
import { engineConfig } from '../routing/engine-config';
import { recordGraphFiles } from '../routing/graph-files';
import { ENGINE_PACKAGE, loadValhalla } from '../routing/road-engine';
import type { OsmElement } from './pbf/elements';
import { writePbf } from './pbf/pbf-writer';
import type { Progress } from './progress';

/** How Valhalla's log announces the stages of a build, in order. */
const STAGES = [
  'Parsing files for ways',
  'Parsing files for relations',
  'Parsing files for nodes',
  'Creating graph edges',
  'tiles with',
  'Enhancing',
  'HierarchyBuilder',
  'Validating',
];

export function requireEngine(): void {
  try {
    loadValhalla();
  } catch (error) {
    const [cause] = (error as Error).message.split('\n');
    throw new OperatorError(
      `Roads cannot be imported here, because their engine (${ENGINE_PACKAGE}, for Linux x64 and arm64 and macOS arm64) did not load: ${cause}`,
    );
  }
}

/** A border round every road. Outside any country, Valhalla drives on the left. */
function nationalBorder(boxes: readonly Box[]): OsmElement[] {
  const [west, south, east, north] = boxes.reduce((a, b) => [
    Math.min(a[0], b[0]),
    Math.min(a[1], b[1]),
    Math.max(a[2], b[2]),
    Math.max(a[3], b[3]),
  ]);
  const tags = {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: '2',
    name: COUNTRY.name,
    'name:en': COUNTRY.name,
    'ISO3166-1': COUNTRY.isoCode,
    'ISO3166-1:alpha2': COUNTRY.isoCode,
  };
  return [
    { type: 'node', id: 1, lon: west, lat: south },
    { type: 'node', id: 2, lon: east, lat: south },
    { type: 'node', id: 3, lon: east, lat: north },
    { type: 'node', id: 4, lon: west, lat: north },
    { type: 'way', id: 1, refs: [1, 2, 3, 4, 1], tags: { boundary: 'administrative' } },
    { type: 'relation', id: 1, members: [{ type: 'way', ref: 1, role: 'outer' }], tags },
  ];
}

async function runTool(
  tool: string,
  args: string[],
  onLine?: (line: string) => void,
): Promise<void> {
  // The package's own launcher reports success for a tool that crashed, so it is not used.
  const root = dirname(createRequire(__filename).resolve(ENGINE_PACKAGE));
  const child = spawn(join(root, process.platform, process.arch, tool), args);
  let lastLine = '';
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      lastLine = line;
      onLine?.(line);
    });
  }
  const [code, signal] = (await once(child, 'close')) as [number | null, string | null];
  if (code === 0) return;
  throw new OperatorError(
    `The road graph could not be built, since ${tool} ended with ${signal ?? code}: ${lastLine}`,
  );
}

interface GraphJob {
  extract: string;
  boxes: readonly Box[];
  mapDir: string;
  workDir: string;
}

export async function buildGraph(job: GraphJob, progress: Progress): Promise<void> {
  const { extract, boxes, mapDir, workDir } = job;
  const border = join(workDir, 'border.osm.pbf');
  writePbf(border, nationalBorder(boxes));

  const serving = engineConfig(mapDir);
  const config = join(workDir, 'valhalla.json');
  const mjolnir = {
    ...serving.mjolnir,
    admin: join(workDir, 'admin.sqlite'),
    hierarchy: true,
    shortcuts: true,
    data_processing: { use_admin_db: true },
  };
  writeFileSync(config, JSON.stringify({ mjolnir, logging: { type: 'std_out', color: false } }));

  await runTool('valhalla_build_admins', ['-c', config, border]);
  let stage = 0;
  await runTool('valhalla_build_tiles', ['-c', config, extract], (line) => {
    stage = Math.max(
      stage,
      STAGES.findIndex((words) => line.includes(words)),
    );
    progress(stage / STAGES.length);
  });
  recordGraphFiles(mapDir);
}
