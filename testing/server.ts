import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  AccountsService,
  APP_OPTIONS,
  AppModule,
  Clock,
  configure,
  RouteService,
  SessionsService,
  Settings,
  TokensService,
} from '@frp/api';
import { getConnectionToken } from '@nestjs/mongoose';
import { Test } from '@nestjs/testing';
import { encode } from '@mapbox/polyline';
import { hashSync } from 'bcrypt';
import request from 'supertest';

export const PASSWORD = 'mangga2go';
const passwordHash = hashSync(PASSWORD, 4);

/** Runs at the real rate, from wherever it is put. */
export class TestClock extends Clock {
  offsetMs = 0;
  now() {
    return new Date(Date.now() + this.offsetMs);
  }
  advance(seconds) {
    this.offsetMs += seconds * 1000;
  }
  set(time) {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }
}

let people = 0;

/** Requests under `/api`. Each gives supertest's request, so `.expect(200)` may follow. */
function clientOf(url, token) {
  const send = (method) => (route, body?) => {
    const pending = request(url)[method](`/api${route}`);
    if (token()) pending.auth(token(), { type: 'bearer' });
    return body === undefined ? pending : pending.send(body);
  };
  const [get, post, put, patch, del] = ['get', 'post', 'put', 'patch', 'delete'].map(send);
  return { get, post, put, patch, delete: del };
}

/**
 * The whole server on a loopback port, with an empty database of its own.
 * `env` gives settings; `sameDataAs` makes it a second server beside another;
 * `replace` is a list of `[provider, value]`.
 */
export async function startServer({ env = {}, sameDataAs = undefined, replace = [] } = {}) {
  const scratch = mkdtempSync(path.join(tmpdir(), 'frp-data-'));
  const settings = new Settings({ DATA_DIR: scratch, RATE_LIMITS: 'off', ...env });
  const fresh = process.env.TEST_MONGODB_URI.replace(/\/[\w-]+\?/, `/test-${randomUUID()}?`);
  const uri = sameDataAs?.uri ?? settings.mongodbUri ?? fresh;
  const clock = sameDataAs?.clock ?? new TestClock();

  const builder = Test.createTestingModule({ imports: [AppModule.on(settings, uri)] });
  for (const [provider, value] of [[Clock, clock], ...replace]) {
    builder.overrideProvider(provider).useValue(value);
  }
  const app = (await builder.compile()).createNestApplication(APP_OPTIONS);
  await configure(app);
  await app.listen(Number(env.PORT ?? 0), '127.0.0.1');
  const url = await app.getUrl();
  const db = app.get(getConnectionToken()).db;

  /** A signed-in account whose token keeps up with the clock. Partners are approved unless `pending`. */
  async function user(role = 'customer', { pending = false, ...details } = {}) {
    const n = ++people;
    const accounts = app.get(AccountsService);
    let account = await accounts.create({
      role,
      name: `Test ${role} ${n}`,
      mobile: `+63918${String(n).padStart(7, '0')}`,
      email: `${role}${n}@example.com`,
      passwordHash,
      ...(role === 'driver' && { vehicleType: 'motorbike', plate: `TST${1000 + n}` }),
      ...details,
    });
    if (account.status === 'pending' && !pending) account = await accounts.approve(account.id);
    const { sessionId, refreshToken } = await app.get(SessionsService).open(account.id);
    const token = () => app.get(TokensService).issue(account, sessionId);
    const on = (other) => clientOf(other.url, token);
    return { ...account, password: PASSWORD, refreshToken, token, on, ...clientOf(url, token) };
  }

  /** Fixes every route: `{distanceM, durationS}`, or a function of `(from, to, vehicleType)` that gives one. */
  function fixRoute(measure) {
    app.get(RouteService).route = async (from, to, vehicleType) => ({
      source: 'roads',
      polyline: encode([from, to].map(({ lat, lng }) => [lat, lng])),
      ...(typeof measure === 'function' ? await measure(from, to, vehicleType) : measure),
    });
  }

  async function stop() {
    await app.close();
    rmSync(scratch, { recursive: true, force: true });
  }

  const withToken = (token) => clientOf(url, () => token);
  return {
    app,
    url,
    uri,
    db,
    clock,
    settings,
    user,
    fixRoute,
    withToken,
    stop,
    anonymous: withToken(undefined),
  };
}

/** Repeats `check` until it stops throwing, and gives its result. */
export async function eventually(check, timeoutMs = 15_000) {
  const giveUpAt = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}
