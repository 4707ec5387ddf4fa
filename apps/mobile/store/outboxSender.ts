import type { DriverPing, Order } from '@frp/core';
import { api, failureMessage, isFailure } from '@/services/api';
import { sendStep } from '@/services/orders/sendStep';
import { backoffMs } from '@/services/socket/backoff';
import type { AppStore } from '.';
import { entriesSettled, isStep, stepRefused, type OutboxEntry } from './outbox';

export interface StepOutcomes {
  onTaken: (order: Order) => void;
  onRefused: () => void;
}

/** The oldest step alone, or every position that comes before it. */
function nextBatch(entries: OutboxEntry[]): OutboxEntry[] {
  const firstStep = entries.findIndex(isStep);
  return firstStep === -1 ? entries : entries.slice(0, Math.max(firstStep, 1));
}

const pingsOf = (batch: OutboxEntry[]): DriverPing[] =>
  batch.flatMap((entry) => {
    if (isStep(entry)) return [];
    return { ...entry.position, ageMs: Math.max(0, Date.now() - Date.parse(entry.position.at)) };
  });

/** Empties the outbox in order. An entry leaves it only on the server's verdict. */
export class OutboxSender {
  private sending = false;
  private stopped = false;
  private failures = 0;
  private wait: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: AppStore,
    private readonly outcomes: StepOutcomes,
  ) {}

  /** Sends now, whatever wait a failure had set. */
  async flush(): Promise<void> {
    if (this.sending) return;
    clearTimeout(this.wait);
    this.sending = true;
    try {
      while (!this.stopped && this.entries.length > 0) await this.send(nextBatch(this.entries));
      this.failures = 0;
    } catch {
      if (!this.stopped)
        this.wait = setTimeout(() => void this.flush(), backoffMs(this.failures++));
    } finally {
      this.sending = false;
    }
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.wait);
  }

  private get entries(): OutboxEntry[] {
    return this.store.getState().outbox.entries;
  }

  private async send(batch: OutboxEntry[]): Promise<void> {
    const queued = batch.find(isStep);
    try {
      if (queued) {
        const order = await sendStep(queued.orderId, { stepId: queued.id, step: queued.step });
        if (!this.stopped) this.outcomes.onTaken(order);
      } else {
        await api.post('/drivers/me/locations', { pings: pingsOf(batch) });
      }
    } catch (error) {
      if (!isFailure(error) || error.transient || this.stopped) throw error;
      if (queued) {
        const { id, step } = queued;
        this.store.dispatch(stepRefused({ id, step, reason: failureMessage(error) }));
        this.outcomes.onRefused();
      }
    }
    this.store.dispatch(entriesSettled(batch.map(({ id }) => id)));
  }
}
