import { ensureBrowser } from '../browser';
import { build, TARGET_NAMES } from '../builds';
import { run, task } from '../commands';

const TYPED = ['packages/core', 'apps/api', 'apps/mobile', 'apps/admin', 'scripts', 'bench'];

task(async () => {
  await ensureBrowser();
  await build(TARGET_NAMES);

  console.log('Checking formatting, types and lint…');
  await run('prettier', ['--check', '.']);
  for (const project of TYPED) await run('tsc', ['-p', project, '--noEmit']);
  await run('eslint', ['.'], { env: { NODE_OPTIONS: '--max-old-space-size=6144' } });

  console.log('Testing the core and the server…');
  await run('jest', ['--maxWorkers=50%', '--forceExit']);
  console.log('Testing the phone app under the ios and android presets…');
  await run('jest', ['-c', 'apps/mobile/jest.config.js', '--maxWorkers=50%', '--forceExit']);

  console.log('Exporting the Android and iOS bundles…');
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  await run('expo', ['export', ...platforms, '--no-bytecode', '--output-dir', '.build/native'], {
    cwd: 'apps/mobile',
    env: { EXPO_PUBLIC_API_URL: 'https://server.test' },
  });

  console.log('Testing in Chromium…');
  await run('playwright', ['test']);
});
