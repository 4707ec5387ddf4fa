import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const MOBILE = path.join(__dirname, '..');
const MODULES = path.join(MOBILE, '../../node_modules');
const CONFIGURATION = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'plugins',
  'assets',
];
const FIREBASE_FILES = {
  'google-services.json': '{"project_info":{"project_id":"test"},"client":[]}',
  'GoogleService-Info.plist':
    '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict></dict></plist>',
};

let folder;
beforeEach(() => (folder = fs.mkdtempSync(path.join(os.tmpdir(), 'frp-build-'))));
afterEach(() => fs.rmSync(folder, { recursive: true, force: true }));

function run(tool, args, cwd, settings) {
  const quiet = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  const env = {
    ...process.env,
    ...quiet,
    GOOGLE_MAPS_API_KEY: '',
    NODE_ENV: undefined,
    ...settings,
  };
  const script = require.resolve(`expo/bin/${tool}`);
  return promisify(execFile)(process.execPath, [script, ...args], { cwd, env });
}

/** Generates both native projects from a copy of the configuration. */
async function prebuild(files, settings) {
  const app = path.join(folder, 'app');
  for (const name of CONFIGURATION) {
    fs.cpSync(path.join(MOBILE, name), path.join(app, name), { recursive: true });
  }
  for (const [name, text] of Object.entries(files)) fs.writeFileSync(path.join(app, name), text);
  fs.symlinkSync(MODULES, path.join(folder, 'node_modules'), 'junction');
  const scratch = { TMPDIR: folder, ...settings };
  await run('cli', ['prebuild', '--no-install'], app, scratch);

  const read = (name) => fs.readFileSync(path.join(app, name), 'utf8');
  const linked = async (platform) => {
    const args = ['react-native-config', '--json', '--platform', platform];
    return Object.keys(JSON.parse((await run('autolinking', args, app)).stdout).dependencies);
  };
  return {
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    gradle: read('android/app/build.gradle'),
    plist: read('ios/FoodRideParcel/Info.plist'),
    entitlements: read('ios/FoodRideParcel/FoodRideParcel.entitlements'),
    delegate: read('ios/FoodRideParcel/AppDelegate.swift'),
    linked: [await linked('android'), await linked('ios')],
  };
}

function expectOnlyNeededPermissions({ manifest, plist, entitlements }) {
  expect(manifest).toMatch(/RECORD_AUDIO" tools:node="remove"/);
  expect(manifest).not.toContain('BACKGROUND_LOCATION');
  expect(plist.match(/NS\w+UsageDescription/g).sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(entitlements).not.toContain('aps-environment');
}

test('prebuild passes without Firebase files or a Maps key, and leaves both out', async () => {
  const project = await prebuild({});
  expect(project.manifest).not.toContain('geo.API_KEY');
  expect(project.gradle + project.delegate).not.toMatch(/firebase|google-services/i);
  for (const linked of project.linked) {
    expect(linked).toContain('react-native-maps');
    expect(linked.join()).not.toContain('firebase');
  }
  expectOnlyNeededPermissions(project);
});

test('prebuild passes with Firebase files and a Maps key, and wires both in', async () => {
  const project = await prebuild(FIREBASE_FILES, { GOOGLE_MAPS_API_KEY: 'maps-key' });
  expect(project.manifest).toMatch(/geo\.API_KEY" android:value="maps-key"/);
  expect(project.gradle).toContain('com.google.firebase.crashlytics');
  expect(project.delegate).toContain('FirebaseApp.configure()');
  for (const linked of project.linked) {
    expect(linked).toContain('@react-native-firebase/crashlytics');
  }
  expectOnlyNeededPermissions(project);
});

test.each([
  ['android', 'http://127.0.0.1:3000'],
  ['ios', ''],
])('a release bundle for %s refuses the address "%s"', async (platform, address) => {
  const args = ['export:embed', '--platform', platform, '--dev', 'false', '--max-workers', '1'];
  const output = ['--bundle-output', path.join(folder, 'bundle.js')];
  const bundling = run('cli', [...args, ...output], MOBILE, { EXPO_PUBLIC_API_URL: address });
  await expect(bundling).rejects.toThrow('A release build needs an https:// address');
});
