export type Say = (line: string) => void;

/** Takes the share of a step that is done, from 0 to 1. */
export type Progress = (share: number) => void;

const QUIET_MS = 2000;

/** Announces a step, then its progress at most every two seconds. */
export function startStep(say: Say, title: string): Progress {
  say(`${title}…`);
  let last = performance.now();
  return (share) => {
    if (performance.now() - last < QUIET_MS) return;
    last = performance.now();
    say(`  ${Math.floor(share * 100)}%`);
  };
}
