#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { OperatorError } from '../common/operator-error';
import { Settings } from '../common/settings';

const USAGE = `Usage:
  food-ride-parcel [--demo]            Serve the app, console and API (--demo: on sample data)
  food-ride-parcel roads FILE.osm.pbf… Import OpenStreetMap extracts
  food-ride-parcel admin EMAIL         Create an administrator, or give one a new password

Settings: PORT, HOST, DATA_DIR, MONGODB_URI, ADMIN_EMAIL, ADMIN_PASSWORD, SMTP_URL, MAIL_FROM,
TRUST_PROXY, RATE_LIMITS`;

function readArguments(): { demo?: boolean; help?: boolean; words: string[] } {
  try {
    const { values, positionals } = parseArgs({
      options: { demo: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
      allowPositionals: true,
    });
    return { ...values, words: positionals };
  } catch (error) {
    throw new OperatorError(`${(error as Error).message.split('. ')[0]}.\n\n${USAGE}`);
  }
}

// Each command is loaded only when asked for, so a mistake in the arguments is told at once.
async function main(): Promise<void> {
  const { demo = false, help, words } = readArguments();
  if (help) return console.log(USAGE);
  const settings = new Settings(process.env);
  const [command, ...rest] = words;
  switch (command) {
    case undefined:
      return (await import('./serve.js')).serve(settings, demo);
    case 'roads':
      await (await import('../map-import/import-map.js')).importMap(rest, settings);
      return;
    case 'admin':
      return (await import('./administrator.js')).setAdministrator(settings, rest[0]);
    default:
      throw new OperatorError(`There is no command "${command}".\n\n${USAGE}`);
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
