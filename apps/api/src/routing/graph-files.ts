import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { graphDir } from './engine-config';

const LIST = 'graph-files.json';

export function recordGraphFiles(mapDir: string): void {
  const names = readdirSync(graphDir(mapDir), { recursive: true, encoding: 'utf8' });
  const sizes = names
    .filter((name) => name.endsWith('.gph'))
    .map((name) => [name, statSync(join(graphDir(mapDir), name)).size]);
  writeFileSync(join(mapDir, LIST), JSON.stringify(sizes));
}

/** The engine takes a missing file for ground without roads, which would misprice quietly. */
export function checkGraphFiles(mapDir: string): void {
  const sizes = JSON.parse(readFileSync(join(mapDir, LIST), 'utf8')) as [string, number][];
  for (const [name, size] of sizes) {
    const file = join(graphDir(mapDir), name);
    if (statSync(file).size !== size) throw new Error(`${file} has changed since the import`);
  }
}
