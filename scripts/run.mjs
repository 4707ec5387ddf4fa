// The one entry that is not TypeScript: on a fresh clone it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const root = new URL('..', import.meta.url);

/** @param {string} sentence */
function stop(sentence) {
  console.error(sentence);
  process.exit(1);
}

const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
if (major * 1000 + minor < 20_019) stop(`Install Node 20.19 or later; this is ${process.version}.`);

const lock = createHash('sha256')
  .update(readFileSync(new URL('package-lock.json', root)))
  .digest('hex');
const stamp = new URL('.build/packages', root);
const installed = existsSync(new URL('node_modules/.package-lock.json', root));
if (!installed || !existsSync(stamp) || readFileSync(stamp, 'utf8') !== lock) {
  console.log('Installing packages (a minute or two, once)…');
  const verb = installed ? 'install --no-save' : 'ci';
  const command = `npm ${verb} --include=dev --ignore-scripts --no-audit --no-fund --loglevel=error`;
  const { status } = spawnSync(command, {
    cwd: fileURLToPath(root),
    stdio: 'inherit',
    shell: true,
  });
  if (status !== 0) stop('The packages did not install: check the network and run this again.');
  mkdirSync(new URL('.build', root), { recursive: true });
  writeFileSync(stamp, lock);
}

const [task] = process.argv.splice(2, 1);
const { require: requireTypeScript } = await import('tsx/cjs/api');
requireTypeScript(`./tasks/${task}.ts`, import.meta.url);
