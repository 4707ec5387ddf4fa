import { FAILURE_STATUS, FAILURE_WORDS, readPayload } from '@frp/core';
import type { FailureBody, FailureCode, PayloadClass, Session, User } from '@frp/core';
import { AxiosError } from 'axios';
import { device } from './device';

/** Thrown by a route to answer with a failure. */
export class Refusal {
  readonly body: FailureBody;

  constructor(code: FailureCode, details: Partial<FailureBody> = {}) {
    this.body = { code, message: FAILURE_WORDS[code], ...details };
  }
}

/** Reads a body as the real server does, or answers 422. */
export function readBody<T extends object>(type: PayloadClass<T>, body: unknown): T {
  const reading = readPayload(type, body);
  if (!reading.ok) throw new Refusal('invalid', { fields: reading.error });
  return reading.value;
}

/** `GET /orders/:id` against `GET /orders/7` gives `{ id: '7' }`. */
function match(route: string, line: string) {
  const found = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(line);
  return found && { ...found.groups };
}

/** The API, held in memory behind axios. Routes are named as in `POST /orders/:id/cancel`. */
class InMemoryApi {
  readonly accessTokens = new Map<string, User>();
  readonly refreshTokens = new Map<string, User>();
  private routes = [];
  private detours = [];
  private log = [];
  private serial = 0;

  reset() {
    this.accessTokens.clear();
    this.refreshTokens.clear();
    this.routes = [];
    this.detours = [];
    this.log = [];
  }

  newId = () => String(++this.serial).padStart(24, '0');

  sessionFor(user: User): Session {
    const session = { accessToken: this.newId(), refreshToken: this.newId(), user };
    this.accessTokens.set(session.accessToken, user);
    this.refreshTokens.set(session.refreshToken, user);
    return session;
  }

  /** Adds or replaces a route. It is handed `{ params, query, body, user }`. */
  on(route: string, handle: (request) => unknown) {
    this.routes.unshift({ route, handle });
  }

  /** The requests that reached a route, oldest first. */
  requests = (route: string) => this.log.filter(({ line }) => match(route, line));

  failNext(route: string, code: FailureCode | 'offline' | 'timeout', details?) {
    this.detour(route, async () => {
      if (code === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      if (code === 'timeout') throw new AxiosError('Timed out', AxiosError.ETIMEDOUT);
      throw new Refusal(code, details);
    });
  }

  /** The next request is carried out, but its reply never arrives. */
  loseNextReply(route: string) {
    this.detour(route, async (answer) => {
      await answer();
      throw new AxiosError('Timed out', AxiosError.ETIMEDOUT);
    });
  }

  /** Makes the next reply slow: it waits until the function given back is called. */
  holdNext(route: string): () => void {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    this.detour(route, (answer) => answer().finally(() => released));
    return release;
  }

  private detour(route: string, run) {
    this.detours.push({ route, run });
  }

  private async answer(request) {
    if (!request.user && !request.line.includes(' /auth/')) throw new Refusal('unauthenticated');
    const found = this.routes.find(({ route }) => match(route, request.line));
    if (!found) throw new Refusal('not_found');
    return found.handle({ ...request, params: match(found.route, request.line) });
  }

  adapter = async (config) => {
    if (!device.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const request = {
      line: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      user: this.accessTokens.get(config.headers.Authorization?.replace('Bearer ', '')),
    };
    this.log.push(request);
    const detour = this.detours.find(({ route }) => match(route, request.line));
    this.detours = this.detours.filter((other) => other !== detour);
    const answer = () => this.answer(request);
    try {
      const data = JSON.stringify(await (detour ? detour.run(answer) : answer()));
      return { status: 200, statusText: '', headers: {}, config, data };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const response = { status: FAILURE_STATUS[error.body.code], headers: {}, data: error.body };
      throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
  };
}

export const server = new InMemoryApi();
