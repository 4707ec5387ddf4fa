import { ArrowRight } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Difference } from '@/lib/editing/draft';
import { EDITING } from '@/lib/strings/editing';

interface DifferencesProps {
  list: Difference[];
  remark?: (name: string) => string | undefined;
}

export function Differences({ list, remark }: DifferencesProps): ReactNode {
  return (
    <ul className="flex flex-wrap gap-x-6 gap-y-1">
      {list.map(({ name, label, from, to }) => (
        <li key={name}>
          {label}{' '}
          {from !== undefined && (
            <>
              {from} <ArrowRight aria-hidden className="-mt-0.5 inline size-3.5" />
              <span className="sr-only">{EDITING.changedTo}</span>{' '}
            </>
          )}
          <strong className="font-semibold text-strong">{to}</strong> {remark?.(name)}
        </li>
      ))}
    </ul>
  );
}
