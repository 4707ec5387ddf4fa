import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { Session } from '@frp/core';
import { chromium, type Browser, type Locator, type Page } from '@playwright/test';
import { getFreePort } from 'mongodb-memory-server-core/lib/util/getport';
import { browserOptions } from './browser';
import { build } from './builds';
import { ROOT } from './commands';

const MAIN = path.join(ROOT, 'apps/api/dist/cli/main.js');
const CUSTOMER = 'customer@example.com';
const AYALA_TRIANGLE = { latitude: 14.5566, longitude: 121.0234 };
const SAVED = [
  { label: 'Home', text: 'Kapitolyo, Pasig', lat: 14.5716, lng: 121.0596 },
  { label: 'Work', text: 'Bonifacio High Street, Taguig', lat: 14.5513, lng: 121.0506 },
];

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name });

export interface Demo {
  url: string;
  /** Calls the API as the demo's administrator. */
  asAdmin: (route: string, body: object) => Promise<unknown>;
  /** A new phone in Makati, signed in as the sample customer and showing Home. */
  openPhone: (pixelRatio?: number) => Promise<Page>;
  browser: Browser;
}

function passwordOnceReady(output: Readable): Promise<string> {
  let printed = '';
  return new Promise((resolve, reject) => {
    output.on('data', (text: Buffer) => {
      const password = /password (\S+)[^]*is ready/.exec((printed += text.toString()))?.[1];
      if (password) resolve(password);
    });
    output.on('end', () => reject(new Error(`The demo did not start.\n${printed}`)));
  });
}

async function demoAt(url: string, password: string, browser: Browser): Promise<Demo> {
  async function call<T>(route: string, body: object, session?: Session): Promise<T> {
    const [method, address] = route.split(' ');
    const response = await fetch(`${url}/api${address}`, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(session && { authorization: `Bearer ${session.accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${route} failed: ${await response.text()}`);
    return (await response.json()) as T;
  }
  const signIn = (login: string): Promise<Session> => call('POST /auth/login', { login, password });
  const [customer, admin] = await Promise.all([signIn(CUSTOMER), signIn('admin@example.com')]);
  for (const address of SAVED) await call('POST /me/addresses', address, customer);

  async function openPhone(deviceScaleFactor = 1): Promise<Page> {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor,
      geolocation: AYALA_TRIANGLE,
      permissions: ['geolocation'],
    });
    await page.goto(`${url}/sign-in`);
    await page.getByLabel('Mobile number or e-mail').fill(CUSTOMER);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, /^Sign in$/).click();
    await button(page, /^Current location.*Makati/).waitFor();
    return page;
  }
  return { url, browser, openPhone, asAdmin: (route, body) => call(route, body, admin) };
}

/** Runs `work` against a throwaway demo on loopback, with these OpenStreetMap extracts imported. */
export async function withDemo(
  extracts: string[],
  work: (demo: Demo) => Promise<void>,
): Promise<void> {
  await build(['api', 'web']);
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'frp-demo-'));
  const port = await getFreePort();
  const env = { ...process.env, DATA_DIR, HOST: '127.0.0.1', PORT: `${port}`, RATE_LIMITS: 'off' };
  if (extracts.length > 0) {
    execFileSync(process.execPath, [MAIN, 'roads', ...extracts], { env, stdio: 'inherit' });
  }
  const browser = await chromium.launch(browserOptions());
  const server = spawn(process.execPath, [MAIN, '--demo'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const password = await passwordOnceReady(server.stdout);
    await work(await demoAt(`http://127.0.0.1:${port}`, password, browser));
  } finally {
    await browser.close();
    server.kill();
    await exited;
    rmSync(DATA_DIR, { recursive: true });
  }
}
