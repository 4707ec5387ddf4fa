import { setTimeout as sleep } from 'node:timers/promises';

const LEASE_MS = 250;

interface Load<T> {
  startedAt: number;
  value: Promise<T>;
}

/**
 * A value read from the database and trusted for a quarter of a second. A writer waits that long
 * before it replies, so no server can answer a later request from before the write.
 */
export class Lease<T> {
  private current?: Load<T>;
  private renewal?: Load<T>;

  constructor(private readonly read: () => Promise<T>) {}

  /** Await this between a write and its reply. */
  static async outlast(): Promise<void> {
    await sleep(LEASE_MS + 10);
  }

  get(): Promise<T> {
    const now = performance.now();
    const live = (load?: Load<T>): load is Load<T> => !!load && now - load.startedAt < LEASE_MS;
    if (!live(this.current)) {
      this.current = live(this.renewal) ? this.renewal : this.load(now);
      this.renewal = undefined;
    }
    // Renewing ahead of time means that a busy server never waits for the read.
    if (now - this.current.startedAt > LEASE_MS * 0.7) this.renewal ??= this.load(now);
    return this.current.value;
  }

  private load(startedAt: number): Load<T> {
    const value = this.read();
    // A renewal may fail with nobody awaiting it.
    value.catch(() => undefined);
    return { startedAt, value };
  }
}
