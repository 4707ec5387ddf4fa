import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { build, TARGET_NAMES } from '../builds';
import { ROOT, run, task } from '../commands';

task(async (args) => {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('Join the same Wi-Fi as the phone, then run this again.');
  await build(TARGET_NAMES);

  const server = spawn(process.execPath, [path.join(ROOT, 'apps/api/dist/cli/main.js'), ...args], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, HOST: '0.0.0.0' },
  });
  const stopped = new AbortController();
  server.once('exit', () => stopped.abort());
  const env = {
    EXPO_PUBLIC_API_URL: `http://${address}:${process.env.PORT ?? 3000}`,
    PORT: undefined,
  };
  await run('expo', ['start', '--go'], { cwd: 'apps/mobile', env, signal: stopped.signal }).finally(
    () => server.kill(),
  );
});
