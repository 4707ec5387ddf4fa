const FIRST_MS = 1_000;
const LONGEST_MS = 15_000;

/**
 * How long to wait after this many failures in a row. Half of the wait is random, so phones that
 * lost one server together do not all come back in the same instant.
 */
export function backoffMs(failures: number, random: number = Math.random()): number {
  const ceiling = Math.min(LONGEST_MS, FIRST_MS * 2 ** failures);
  return Math.round((ceiling * (1 + random)) / 2);
}
