import type { ServerEvents } from '@frp/core';
import type { WebSocket } from 'ws';
import type { Principal } from '../common/access';

export const SOCKET_LIMITS = {
  frameBytes: 4096,
  burstFrames: 100,
  framesPerSecond: 10,
  waitingFrames: 16,
  unsentBytes: 1024 * 1024,
  authWithinMs: 10_000,
  pingAfterMs: 25_000,
  deadAfterMs: 60_000,
} as const;

/** One socket. Its times are the process's own, since they measure the link and not the business. */
export class Connection {
  principal?: Principal;
  private heardAt: number;
  private pinged = false;
  private closing = false;
  private allowance: number = SOCKET_LIMITS.burstFrames;
  private countedAt: number;
  private waiting = 0;
  private lastTurn: Promise<void> = Promise.resolve();

  constructor(
    private readonly socket: WebSocket,
    private readonly openedAt = performance.now(),
  ) {
    this.heardAt = this.countedAt = openedAt;
    socket.on('pong', () => this.heard(performance.now()));
  }

  /** Counts a frame. False if the socket is sending faster than any phone needs to. */
  admitFrame(now = performance.now()): boolean {
    this.heard(now);
    const earned = ((now - this.countedAt) / 1000) * SOCKET_LIMITS.framesPerSecond;
    this.allowance = Math.min(SOCKET_LIMITS.burstFrames, this.allowance + earned) - 1;
    this.countedAt = now;
    return this.allowance >= 0;
  }

  /** Runs `handle` after the frames before it, and stops reading while many wait. It must not throw. */
  inTurn(handle: () => Promise<void>): void {
    if (++this.waiting === SOCKET_LIMITS.waitingFrames) this.socket.pause();
    this.lastTurn = this.lastTurn.then(async () => {
      if (!this.closing) await handle();
      if (--this.waiting === 0 && this.socket.isPaused) this.socket.resume();
    });
  }

  /** Pings a quiet socket, and drops one that stays quiet. */
  checkAlive(now = performance.now()): void {
    const quietMs = now - this.heardAt;
    if (quietMs > SOCKET_LIMITS.deadAfterMs) this.socket.terminate();
    else if (quietMs > SOCKET_LIMITS.pingAfterMs && !this.pinged) {
      this.pinged = true;
      this.socket.ping();
    }
  }

  isLateToAuthenticate(now = performance.now()): boolean {
    return !this.principal && now - this.openedAt > SOCKET_LIMITS.authWithinMs;
  }

  /** A client that has stopped reading is dropped; it refetches when it comes back. */
  send<E extends keyof ServerEvents>(event: E, data: ServerEvents[E]): void {
    if (this.socket.bufferedAmount > SOCKET_LIMITS.unsentBytes) this.socket.terminate();
    else this.socket.send(JSON.stringify({ event, data }));
  }

  close(code: number): void {
    this.closing = true;
    this.socket.close(code);
  }

  private heard(now: number): void {
    this.heardAt = now;
    this.pinged = false;
  }
}
