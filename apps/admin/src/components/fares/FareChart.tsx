import { formatMoney, LIMITS } from '@frp/core';
import type { ReactNode } from 'react';
import { axisTicks } from '@/lib/fares/axis';
import { fareCurve, type Comparison } from '@/lib/fares/samples';
import { VEHICLES } from '@/lib/strings/common';
import { FARES } from '@/lib/strings/fares';

const DISTANCE_SHARES = [0, 1 / 3, 2 / 3, 1];

interface Series {
  name: string;
  fares: number[];
  dashed: boolean;
}

function seriesOf({ now, next }: Comparison): Series[] {
  const [before, after] = [now && fareCurve(now), fareCurve(next)];
  if (before?.every((fare, step) => fare === after[step])) {
    return [{ name: FARES.now, fares: before, dashed: false }];
  }
  return [
    ...(before ? [{ name: FARES.now, fares: before, dashed: true }] : []),
    { name: FARES.next, fares: after, dashed: false },
  ];
}

/** Only the lines are SVG, stretched to fit. The labels are text, so they stay legible at any width. */
export function FareChart({ comparison }: { comparison: Comparison }): ReactNode {
  const series = seriesOf(comparison);
  const ticks = axisTicks(Math.max(...series.flatMap(({ fares }) => fares)));
  const top = Math.max(...ticks);
  const points = (fares: number[]): string =>
    fares
      .map((fare, step) => `${(100 * step) / (fares.length - 1)},${100 - (100 * fare) / top}`)
      .join(' ');
  const described = series.map(({ name, fares }) =>
    FARES.chartLine(name, Math.min(...fares), Math.max(...fares), LIMITS.tripMaxM),
  );

  return (
    <figure className="border-t p-4 sm:p-5">
      <figcaption className="flex flex-wrap items-center gap-x-4 gap-y-1">
        <span className="mr-auto font-semibold text-strong">
          {FARES.chartTitle(VEHICLES[comparison.vehicleType])}
        </span>
        {series.map(({ name, dashed }) => (
          <span key={name} className="flex items-center gap-1.5 text-xs">
            <span
              className={`w-5 border-t-2 ${dashed ? 'border-dashed border-muted' : 'border-brand'}`}
            />
            {name}
          </span>
        ))}
      </figcaption>
      <div
        role="img"
        aria-label={described.join(' ')}
        className="mt-6 grid grid-cols-[auto_1fr] gap-2 text-xs text-muted tabular-nums"
      >
        <div className="flex flex-col-reverse justify-between text-right">
          {ticks.map((tick) => (
            <span key={tick} className="leading-0">
              {formatMoney(tick)}
            </span>
          ))}
        </div>
        <svg
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
          className="h-40 w-full overflow-visible fill-none **:[vector-effect:non-scaling-stroke]"
        >
          {ticks.map((tick) => (
            <polyline key={tick} points={points([tick, tick])} className="stroke-rule" />
          ))}
          {series.map(({ name, fares, dashed }) => (
            <g key={name}>
              {!dashed && (
                <polygon points={`0,100 ${points(fares)} 100,100`} className="fill-brand/8" />
              )}
              <polyline
                points={points(fares)}
                strokeDasharray={dashed ? '5 4' : undefined}
                strokeLinejoin="round"
                className={`stroke-2 ${dashed ? 'stroke-muted' : 'stroke-brand'}`}
              />
            </g>
          ))}
        </svg>
        <div className="col-start-2 flex justify-between">
          {DISTANCE_SHARES.map((share) => (
            <span
              key={share}
              className="flex w-0 justify-center whitespace-nowrap first:justify-start last:justify-end"
            >
              {FARES.km(LIMITS.tripMaxM * share)}
            </span>
          ))}
        </div>
      </div>
    </figure>
  );
}
