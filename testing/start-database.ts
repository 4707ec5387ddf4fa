import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startLocalDatabase } from '../apps/api/src/database/local-database';

/** One real MongoDB for a whole run. Each test server takes a database of its own in it. */
export default async function startDatabase() {
  const dir = mkdtempSync(path.join(tmpdir(), 'frp-test-'));
  // Tests move the server's clock, and MongoDB would expire documents by the real one.
  const database = await startLocalDatabase(dir, {
    args: ['--setParameter', 'ttlMonitorEnabled=false'],
  });
  process.env.TEST_MONGODB_URI = database.uri;
  globalThis.stopTestDatabase = async () => {
    await database.stop();
    rmSync(dir, { recursive: true, force: true });
  };
}
