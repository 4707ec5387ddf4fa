import { polygonsOf, type City, type Outline } from '@frp/core';
import { area } from '@turf/area';
import { MapPinned } from 'lucide-react';
import dynamic from 'next/dynamic';
import { useMemo, type ReactNode } from 'react';
import { isAbroad, overlaps } from '@/lib/cities/overlap';
import { OUTLINES } from '@/lib/strings/cities';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Empty } from '../ui/States';

// Leaflet touches `window` as it loads.
const OutlineMap = dynamic(() => import('./OutlineMap'), { ssr: false });

interface OutlineCardProps {
  outline?: Outline;
  /** The saved outline that `outline` would replace. */
  replaced?: Outline;
  others: City[];
}

const warningsFor = (outline: Outline, others: City[]): string[] => [
  ...(isAbroad(outline) ? [OUTLINES.abroad] : []),
  ...others
    .filter((other) => overlaps(outline, other.outline))
    .map((other) =>
      (area(outline) < area(other.outline) ? OUTLINES.winsOver : OUTLINES.losesTo)(other.name),
    ),
];

function Key({ swatch, children }: { swatch: string; children: string }): ReactNode {
  return (
    <li className="flex items-center gap-1.5">
      <span className={`size-3.5 rounded-sm border-2 ${swatch}`} />
      {children}
    </li>
  );
}

export function OutlineCard({ outline, replaced, others }: OutlineCardProps): ReactNode {
  const warnings = useMemo(() => (outline ? warningsFor(outline, others) : []), [outline, others]);
  if (!outline) {
    return (
      <Card flush title={OUTLINES.mapTitle}>
        <div className="grid place-items-center xl:h-112">
          <Empty icon={MapPinned} title={OUTLINES.nothingDrawn} hint={OUTLINES.nothingDrawnHint} />
        </div>
      </Card>
    );
  }
  const summary = OUTLINES.summary(area(outline), polygonsOf(outline).length);
  return (
    <Card flush title={OUTLINES.mapTitle} lead={summary}>
      <div className="relative isolate h-72 sm:h-112">
        <OutlineMap
          label={OUTLINES.mapLabel(summary)}
          outline={outline}
          replaced={replaced}
          others={others}
        />
      </div>
      <div className="grid grid-cols-1 gap-3 border-t px-4 py-3 sm:px-5">
        <ul className="flex flex-wrap gap-x-5 gap-y-1 text-xs">
          <Key swatch="border-brand bg-brand/20">{OUTLINES.thisOutline}</Key>
          {replaced && <Key swatch="border-dashed border-strong">{OUTLINES.savedOutline}</Key>}
          <Key swatch="border-info/60 bg-info/10">{OUTLINES.otherCities}</Key>
          <li className="ml-auto text-muted">{OUTLINES.credit}</li>
        </ul>
        {warnings.map((warning) => (
          <Notice key={warning} tone="caution">
            {warning}
          </Notice>
        ))}
      </div>
    </Card>
  );
}
