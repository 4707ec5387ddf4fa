import { formatMoney } from '@frp/core';
import { ChartLine } from 'lucide-react';
import type { ReactNode } from 'react';
import { movesGreatly, priced, type Comparison, type Sample } from '@/lib/fares/samples';
import { FARES } from '@/lib/strings/fares';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Empty } from '../ui/States';
import { FareChart } from './FareChart';

const FIRST = 'py-2 pr-2 pl-4 text-left sm:pl-5';
const FIGURE = 'px-2 py-2 text-right whitespace-nowrap tabular-nums last:pr-4 sm:w-28 sm:last:pr-5';

function SampleRow({
  comparison: { now, next },
  sample,
}: {
  comparison: Comparison;
  sample: Sample;
}): ReactNode {
  const [before, after] = [now && priced(now, sample), priced(next, sample)];
  const moved = before ? after.centavos - before.centavos : 0;
  const time = FARES.timeChange(
    FARES.minutes((before ?? after).durationS),
    FARES.minutes(after.durationS),
  );
  return (
    <tr className={moved ? 'bg-brand-tint/40' : undefined}>
      <th scope="row" className={`${FIRST} font-normal`}>
        {sample.name}{' '}
        {sample.service.type !== 'food' && (
          <span className="text-xs whitespace-nowrap text-muted max-sm:block sm:ml-1">{time}</span>
        )}
      </th>
      <td className={FIGURE}>{before ? formatMoney(before.centavos) : FARES.none}</td>
      <td className={`${FIGURE} ${moved || !before ? 'font-semibold text-strong' : 'text-muted'}`}>
        {formatMoney(after.centavos)}
      </td>
      <td className={`${FIGURE} ${moved ? '' : 'text-muted'}`}>
        {moved ? FARES.signed(moved) : FARES.none}{' '}
        {moved !== 0 && before && before.centavos > 0 && (
          <span className="text-xs text-muted max-sm:block sm:ml-1">
            {FARES.percent((100 * moved) / before.centavos)}
          </span>
        )}
      </td>
    </tr>
  );
}

interface PricePreviewProps {
  comparisons: Comparison[];
  /** Some field cannot be read, so these prices are not all of the edit. */
  partial: boolean;
}

export function PricePreview({ comparisons, partial }: PricePreviewProps): ReactNode {
  if (comparisons.length === 0) {
    return (
      <Card flush title={FARES.previewTitle}>
        <Empty icon={ChartLine} title={FARES.noPreview} hint={FARES.noPreviewHint} />
      </Card>
    );
  }
  return (
    <Card flush title={FARES.previewTitle} lead={partial ? FARES.previewPaused : FARES.previewLead}>
      {comparisons.some(movesGreatly) && (
        <div className="px-4 pt-4 sm:px-5">
          <Notice tone="caution">{FARES.largeChange}</Notice>
        </div>
      )}
      <div role="group" aria-label={FARES.samples} tabIndex={0} className="overflow-x-auto">
        <table className="w-full">
          <thead className="border-b text-xs text-muted **:font-medium">
            <tr>
              <th scope="col" className={FIRST}>
                {FARES.trip}
              </th>
              {[FARES.now, FARES.next, FARES.difference].map((head) => (
                <th key={head} scope="col" className={FIGURE}>
                  {head}
                </th>
              ))}
            </tr>
          </thead>
          <tbody className="divide-y">
            {comparisons.flatMap((comparison) =>
              comparison.samples.map((sample) => (
                <SampleRow key={sample.name} comparison={comparison} sample={sample} />
              )),
            )}
          </tbody>
        </table>
      </div>
      {comparisons.map((comparison) => (
        <FareChart key={comparison.vehicleType} comparison={comparison} />
      ))}
    </Card>
  );
}
