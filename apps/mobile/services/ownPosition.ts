import { watchPosition, type Located } from './location';

let latest: Located | undefined;
let stopWatching: (() => void) | undefined;
const listeners = new Set<() => void>();

function note(located: Located | undefined): void {
  latest = located;
  listeners.forEach((listener) => listener());
}

/** One watch on where a driver's phone is, shared by the position reports and the job's map. */
export const ownPosition = {
  latest: (): Located | undefined => latest,
  subscribe: (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  /** Also starts afresh after a problem. */
  start: (): void => {
    ownPosition.stop();
    stopWatching = watchPosition(
      (fix) => note({ ok: true, fix }),
      (problem) => note({ ok: false, problem }),
    );
  },
  stop: (): void => {
    stopWatching?.();
    stopWatching = undefined;
    note(undefined);
  },
};
