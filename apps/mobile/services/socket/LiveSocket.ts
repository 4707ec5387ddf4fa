import {
  SOCKET_UNAUTHENTICATED,
  type ClientEvents,
  type Frame,
  type ServerEvents,
} from '@frp/core';
import { backoffMs } from './backoff';

const QUIET_MS = 10_000;
const ANSWER_MS = 8_000;
/** The share of a token's remaining life after which it is renewed. */
const RENEW_AT = 0.8;

export interface SocketSource {
  url: string;
  token: () => Promise<string | undefined>;
  renewToken: (spent: string | undefined) => Promise<string>;
}

/** `connected` follows every successful sign-in of a new connection, but not a renewed token. */
export interface SocketEvents extends ServerEvents {
  connected: undefined;
  disconnected: undefined;
}

type Listener = (data: never) => void;
type Timer = 'retry' | 'silence' | 'renewal';

/** One authenticated connection, kept up from `start` to `stop`. */
export class LiveSocket {
  private wire: WebSocket | undefined;
  private live = false;
  private failures = 0;
  private token: string | undefined;
  private tokenRefused = false;
  private readonly timers = new Map<Timer, ReturnType<typeof setTimeout>>();
  private readonly listeners = new Map<keyof SocketEvents, Set<Listener>>();

  constructor(private readonly source: SocketSource) {}

  get isLive(): boolean {
    return this.live;
  }

  start(): void {
    this.failures = 0;
    this.connect();
  }

  stop(): void {
    this.hangUp();
    this.token = undefined;
    this.tokenRefused = false;
  }

  /** For when the network or the app comes back: skips the wait, or tests the line at once. */
  check(): void {
    if (this.timers.has('retry')) this.start();
    else if (this.live) this.probe();
  }

  /** False when there is no connection to send on. */
  send<E extends keyof ClientEvents>(event: E, data: ClientEvents[E]): boolean {
    if (this.live) this.wire?.send(JSON.stringify({ event, data }));
    return this.live;
  }

  on<E extends keyof SocketEvents>(
    event: E,
    listener: (data: SocketEvents[E]) => void,
  ): () => void {
    const listeners = this.listeners.get(event) ?? new Set();
    this.listeners.set(event, listeners.add(listener));
    return () => void listeners.delete(listener);
  }

  private connect(): void {
    this.hangUp();
    const wire = new WebSocket(this.source.url);
    this.wire = wire;
    wire.onopen = () => void this.authenticate(wire, this.tokenRefused);
    wire.onmessage = ({ data }) => this.receive(JSON.parse(String(data)) as Frame<ServerEvents>);
    wire.onclose = ({ code }) => {
      if (code === SOCKET_UNAUTHENTICATED) this.tokenRefused = true;
      this.retry();
    };
    this.after('silence', QUIET_MS + ANSWER_MS, () => this.retry());
  }

  private async authenticate(wire: WebSocket, renew: boolean): Promise<void> {
    try {
      const token = await (renew ? this.source.renewToken(this.token) : this.source.token());
      if (wire !== this.wire) return;
      this.token = token;
      this.tokenRefused = false;
      wire.send(JSON.stringify({ event: 'auth', data: { token } }));
    } catch {
      if (wire === this.wire) this.retry();
    }
  }

  private receive(frame: Frame<ServerEvents>): void {
    this.after('silence', QUIET_MS, () => this.probe());
    if (frame.event === 'auth.ok') this.admitted(frame.data.validForS);
    this.emit(frame.event, frame.data);
  }

  private admitted(validForS: number): void {
    this.after('renewal', validForS * 1000 * RENEW_AT, () => {
      if (this.wire) void this.authenticate(this.wire, true);
    });
    if (this.live) return;
    this.live = true;
    this.failures = 0;
    this.emit('connected', undefined);
  }

  /** A mobile link can die without closing, so silence has to be asked about. */
  private probe(): void {
    this.send('ping', {});
    this.after('silence', ANSWER_MS, () => this.retry());
  }

  private retry(): void {
    this.hangUp();
    this.after('retry', backoffMs(this.failures++), () => this.connect());
  }

  private hangUp(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.timers.clear();
    if (this.wire) {
      this.wire.onopen = this.wire.onmessage = this.wire.onclose = null;
      this.wire.close();
      this.wire = undefined;
    }
    if (!this.live) return;
    this.live = false;
    this.emit('disconnected', undefined);
  }

  private after(timer: Timer, ms: number, run: () => void): void {
    clearTimeout(this.timers.get(timer));
    this.timers.set(timer, setTimeout(run, ms));
  }

  private emit<E extends keyof SocketEvents>(event: E, data: SocketEvents[E]): void {
    this.listeners.get(event)?.forEach((listener) => listener(data as never));
  }
}
