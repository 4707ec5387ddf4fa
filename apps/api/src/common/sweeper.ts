import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { isDatabaseOutage, logFault } from './faults';

/** Runs background work over and over. A round never overlaps the last, and a failed one is not the end. */
@Injectable()
export class Sweeper implements OnModuleDestroy {
  private readonly stopping = new AbortController();
  private readonly loops: Promise<void>[] = [];

  every(name: string, pauseMs: number, round: () => Promise<unknown>): void {
    this.loops.push(this.loop(name, pauseMs, round));
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.loops);
  }

  private async loop(name: string, pauseMs: number, round: () => Promise<unknown>): Promise<void> {
    const signal = AbortSignal.any([this.stopping.signal]);
    while (await sleep(pauseMs, true, { signal }).catch(() => false)) {
      await round().catch((error: unknown) => {
        if (!isDatabaseOutage(error)) logFault(name, error);
      });
    }
  }
}
