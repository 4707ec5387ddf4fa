import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');

const TOOLS = {
  eslint: 'eslint/bin/eslint.js',
  expo: 'expo/bin/cli',
  jest: 'jest/bin/jest.js',
  next: 'next/dist/bin/next',
  playwright: '@playwright/test/cli.js',
  prettier: 'prettier/bin/prettier.cjs',
  tsc: 'typescript/bin/tsc',
  tsx: 'tsx/dist/cli.mjs',
};
export type Tool = keyof typeof TOOLS;

const NO_PHONING_HOME = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NEXT_TELEMETRY_DISABLED: '1' };

/** Runs one of the project's tools to its end, and fails if it does. */
export async function run(tool: Tool, args: string[], options: SpawnOptions = {}): Promise<void> {
  const child = spawn(process.execPath, [path.join(ROOT, 'node_modules', TOOLS[tool]), ...args], {
    stdio: 'inherit',
    ...options,
    cwd: path.join(ROOT, String(options.cwd ?? '')),
    env: { ...process.env, ...NO_PHONING_HOME, ...options.env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  const [code] = (await once(child, 'close')) as [number | null];
  if (code !== 0) throw new Error(`${output}${tool} ${args.join(' ')} failed.`);
}

/** Runs a task, and ends the process with the reason if it fails. */
export function task(work: (args: string[]) => Promise<void>): void {
  work(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
