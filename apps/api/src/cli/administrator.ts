import { email as readEmail } from '@frp/core';
import { AdministratorsService, randomPassword } from '../auth/administrators.service';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';
import { createApp } from '../create-app';
import {
  DatabaseInUse,
  localDatabaseUri,
  startLocalDatabase,
  type Database,
} from '../database/local-database';

/** The configured database, or the local one, whether or not a server is running on it. */
async function reachDatabase({ mongodbUri, dataDir }: Settings): Promise<Partial<Database>> {
  if (mongodbUri) return { uri: mongodbUri };
  return startLocalDatabase(dataDir, { lockWaitMs: 0 }).catch((error: unknown) => {
    if (error instanceof DatabaseInUse) return {};
    throw error;
  });
}

export async function setAdministrator(settings: Settings, typedEmail?: string): Promise<void> {
  const email = readEmail(typedEmail ?? settings.adminEmail);
  if (!email.ok) throw new OperatorError(`Name the administrator. ${email.error}`);
  const password = settings.adminPassword ?? randomPassword();

  const database = await reachDatabase(settings);
  const app = await createApp(settings, database.uri ?? (await localDatabaseUri(settings.dataDir)));
  try {
    const outcome = await app.get(AdministratorsService).createOrRecover(email.value, password);
    console.log(`Administrator ${email.value} ${outcome}.`);
    if (!settings.adminPassword) console.log(`Password (shown only now): ${password}`);
  } finally {
    await app.close();
    await database.stop?.();
  }
}
