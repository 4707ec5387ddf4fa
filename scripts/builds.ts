import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { ROOT, run } from './commands';

interface Target {
  title: string;
  needs: TargetName[];
  inputs: string[];
  output: string;
  make(): Promise<void>;
}
export type TargetName = 'core' | 'places' | 'api' | 'web' | 'admin';

const QUIET = { stdio: 'pipe' } as const;
const NOT_INPUT =
  /^(\..*|node_modules|dist|out|generated|test|android|ios|.*\.(spec|test)\.tsx?|.*-env\.d\.ts|.*\.tsbuildinfo)$/;

function filesUnder(entry: string, skip?: RegExp): string[] {
  if (!existsSync(entry)) return [];
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name), skip));
}

/** The server sends these as they are, so no request pays for compression. */
async function precompress(folder: string): Promise<void> {
  const files = filesUnder(path.join(ROOT, folder)).filter((f) =>
    /\.(js|css|html|ttf|svg)$/.test(f),
  );
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotli));
    }),
  );
}

const TARGETS: Record<TargetName, Target> = {
  core: {
    title: 'the shared core',
    needs: [],
    inputs: ['packages/core', 'package-lock.json', 'tsconfig.base.json'],
    output: 'packages/core/dist',
    make: () => run('tsc', ['-p', 'packages/core'], QUIET),
  },
  places: {
    title: 'the list of towns',
    needs: ['core'],
    inputs: ['apps/api/data', 'apps/api/src/places', 'scripts'],
    output: 'apps/api/data/generated',
    make: () => run('tsx', ['scripts/gazetteer.ts'], QUIET),
  },
  api: {
    title: 'the server',
    needs: ['core', 'places'],
    inputs: ['apps/api'],
    output: 'apps/api/dist',
    make: () => run('tsc', ['-p', 'apps/api', '--noCheck'], QUIET),
  },
  web: {
    title: 'the app for browsers',
    needs: ['core'],
    inputs: ['apps/mobile'],
    output: 'apps/mobile/dist',
    async make() {
      await run('expo', ['export', '--platform', 'web'], { ...QUIET, cwd: 'apps/mobile' });
      await precompress(this.output);
    },
  },
  admin: {
    title: 'the console',
    needs: ['core'],
    inputs: ['apps/admin'],
    output: 'apps/admin/out',
    async make() {
      await run('next', ['build'], { ...QUIET, cwd: 'apps/admin' });
      await precompress(this.output);
    },
  },
};

export const TARGET_NAMES = Object.keys(TARGETS) as TargetName[];

const begun = new Map<TargetName, Promise<string>>();

/** Makes a target unless it was made from these very inputs. Gives their fingerprint. */
async function bringUpToDate(name: TargetName): Promise<string> {
  const target = TARGETS[name];
  const hash = createHash('sha256').update((await build(target.needs)).join());
  for (const file of target.inputs.flatMap((input) =>
    filesUnder(path.join(ROOT, input), NOT_INPUT),
  )) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const [stamp, output] = [path.join(ROOT, '.build', name), path.join(ROOT, target.output)];
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) {
    return fingerprint;
  }

  console.log(`Building ${target.title}…`);
  const startedAt = performance.now();
  await Promise.all([stamp, output].map((old) => rm(old, { recursive: true, force: true })));
  await target.make();
  await mkdir(path.dirname(stamp), { recursive: true });
  await writeFile(stamp, fingerprint);
  console.log(`Built ${target.title} in ${Math.round((performance.now() - startedAt) / 1000)} s.`);
  return fingerprint;
}

export function build(names: TargetName[]): Promise<string[]> {
  return Promise.all(
    names.map((name) => {
      const building = begun.get(name) ?? bringUpToDate(name);
      begun.set(name, building);
      return building;
    }),
  );
}
