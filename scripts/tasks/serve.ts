import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build, TARGET_NAMES } from '../builds';
import { ROOT, task } from '../commands';

// The server runs in this very process, so a signal to `npm start` reaches it.
task(async (args) => {
  const serving = args.every((arg) => arg === '--demo');
  await build(serving ? TARGET_NAMES : ['api']);
  await import(pathToFileURL(path.join(ROOT, 'apps/api/dist/cli/main.js')).href);
});
