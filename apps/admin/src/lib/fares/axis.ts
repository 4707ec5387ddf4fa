const INTERVALS = 5;
const SMALLEST_STEP = 100;

/** Round amounts in centavos, from zero to the first at or above `highest`. */
export function axisTicks(highest: number): number[] {
  const rough = Math.max(highest / INTERVALS, SMALLEST_STEP);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = ([1, 2, 5].find((multiple) => multiple * power >= rough) ?? 10) * power;
  return Array.from({ length: Math.max(1, Math.ceil(highest / step)) + 1 }, (_, n) => n * step);
}
