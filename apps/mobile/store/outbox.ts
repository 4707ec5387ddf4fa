import type { DriverPosition, DriverStep, Order } from '@frp/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Twenty minutes of positions. Beyond that the oldest give way; steps never do. */
export const MAX_POSITIONS = 240;
export const MAX_STEPS = 50;

export interface QueuedStep {
  kind: 'step';
  id: string;
  orderId: string;
  step: DriverStep;
}

export interface QueuedPosition {
  kind: 'position';
  id: string;
  position: DriverPosition;
}

export type OutboxEntry = QueuedStep | QueuedPosition;

export interface Refusal {
  id: string;
  step: DriverStep;
  reason: string;
}

/** It belongs to one account, because the store is emptied at every sign-in and sign-out. */
export interface OutboxState {
  entries: OutboxEntry[];
  refusals: Refusal[];
  /** The job as the server last gave it, so that the app can reopen on it with no connection. */
  job: Order | null;
}

const EMPTY: OutboxState = { entries: [], refusals: [], job: null };

export const isStep = (entry: OutboxEntry): entry is QueuedStep => entry.kind === 'step';

const outbox = createSlice({
  name: 'outbox',
  initialState: EMPTY,
  reducers: {
    stepQueued({ entries }, { payload }: PayloadAction<Omit<QueuedStep, 'kind'>>) {
      const steps = entries.filter(isStep);
      const repeat = steps.some(
        ({ orderId, step }) => orderId === payload.orderId && step === payload.step,
      );
      if (!repeat && steps.length < MAX_STEPS) entries.push({ kind: 'step', ...payload });
    },
    positionQueued({ entries }, { payload }: PayloadAction<Omit<QueuedPosition, 'kind'>>) {
      entries.push({ kind: 'position', ...payload });
      if (entries.length - entries.filter(isStep).length <= MAX_POSITIONS) return;
      entries.splice(
        entries.findIndex((entry) => !isStep(entry)),
        1,
      );
    },
    entriesSettled(state, { payload: ids }: PayloadAction<string[]>) {
      state.entries = state.entries.filter(({ id }) => !ids.includes(id));
    },
    stepRefused(state, { payload }: PayloadAction<Refusal>) {
      state.refusals = [...state.refusals, payload].slice(-MAX_STEPS);
    },
    refusalDismissed(state, { payload: dismissed }: PayloadAction<string>) {
      state.refusals = state.refusals.filter(({ id }) => id !== dismissed);
    },
    jobKept(state, { payload }: PayloadAction<Order | null>) {
      state.job = payload;
    },
  },
});

export const {
  stepQueued,
  positionQueued,
  entriesSettled,
  stepRefused,
  refusalDismissed,
  jobKept,
} = outbox.actions;

export const outboxReducer = outbox.reducer;
