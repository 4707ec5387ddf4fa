import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import type { INestApplication } from '@nestjs/common';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';
import { startLocalDatabase } from '../database/local-database';

const FIRST_ADMINISTRATOR = 'admin@example.com';
const STOP_WAIT_MS = 8000;

/** Asked first, so that a busy port is told before the database has been started. */
async function checkPort({ port, host }: Settings): Promise<void> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program that has it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${code}): set another HOST or PORT.`,
    );
  }
  await once(probe.close(), 'close');
}

async function ensureAdministrator(app: INestApplication, settings: Settings): Promise<void> {
  const { AdministratorsService, randomPassword } =
    await import('../auth/administrators.service.js');
  const { adminEmail = FIRST_ADMINISTRATOR, adminPassword = randomPassword() } = settings;
  if (!(await app.get(AdministratorsService).createFirst(adminEmail, adminPassword))) return;
  console.log(`First administrator: ${adminEmail}`);
  if (!settings.adminPassword) console.log(`Password (shown only now): ${adminPassword}`);
}

function localAddress({ address, port }: AddressInfo): string {
  const host = ['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : address;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** Runs the steps last first on Ctrl-C or SIGTERM, then exits. */
function stopOnSignal(steps: (() => unknown)[]): void {
  let stopping = false;
  const stop = async (): Promise<void> => {
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(0), STOP_WAIT_MS);
    for (const step of steps.toReversed()) await step();
    process.exit(0);
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop());
}

export async function serve(settings: Settings, demo: boolean): Promise<void> {
  await checkPort(settings);
  const stopSteps: (() => unknown)[] = [];
  stopOnSignal(stopSteps);

  // The demo never touches real data, not even when MONGODB_URI is set.
  const dir = demo ? path.join(settings.dataDir, 'demo') : settings.dataDir;
  const openDatabase = async (): Promise<string> => {
    if (settings.mongodbUri && !demo) return settings.mongodbUri;
    console.log(`Starting the database in ${dir}…`);
    const database = await startLocalDatabase(dir);
    stopSteps.push(() => database.stop());
    return database.uri;
  };
  // The server's code loads while the database starts.
  const [uri, { createApp }] = await Promise.all([openDatabase(), import('../create-app.js')]);

  const app = await createApp(settings, uri);
  stopSteps.push(() => app.close());
  if (!demo) await ensureAdministrator(app, settings);
  const server = await app.listen(settings.port, settings.host);
  const url = localAddress(server.address() as AddressInfo);
  if (demo) {
    const { startDemo } = await import('../demo/demo.js');
    stopSteps.push(await startDemo(app, url, dir));
  }
  console.log(
    `\nFood Ride Parcel is ready.\n  App      ${url}/\n  Console  ${url}/admin/\nCtrl-C stops it.`,
  );
}
