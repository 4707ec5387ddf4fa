import { isPosition } from '@frp/core';
import { locator } from './locator';
import type { Fix, LocationPermission, LocationProblem } from './locator.types';

export type { Fix, LocationPermission, LocationProblem };

export type Located = { ok: true; fix: Fix } | { ok: false; problem: LocationProblem };

/** Never prompts. */
export const locationPermission = (): Promise<LocationPermission> => locator.permission();

/** Prompts where needed. A device that stands still may stay silent. Gives a function to stop. */
export const watchPosition = (
  onFix: (fix: Fix) => void,
  onProblem: (problem: LocationProblem) => void,
): (() => void) =>
  locator.watch(({ latitude: lat, longitude: lng, heading }) => {
    // An unknown heading is null, NaN or -1, depending on the platform.
    if (isPosition({ lat, lng })) onFix({ lat, lng, heading: Math.max(heading || 0, 0) });
  }, onProblem);

/** The first position or problem, prompting where needed. Never rejects. */
export function currentPosition(timeoutMs = 15_000): Promise<Located> {
  let stop: () => void;
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Located>((resolve) => {
    const fail = (problem: LocationProblem): void => resolve({ ok: false, problem });
    timer = setTimeout(() => fail('timeout'), timeoutMs);
    stop = watchPosition((fix) => resolve({ ok: true, fix }), fail);
  }).finally(() => {
    clearTimeout(timer);
    stop();
  });
}
