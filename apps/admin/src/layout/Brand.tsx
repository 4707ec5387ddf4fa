import { Route } from 'lucide-react';
import type { ReactNode } from 'react';
import { COMMON } from '@/lib/strings/common';

export function Brand({ markOnly = false }: { markOnly?: boolean }): ReactNode {
  return (
    <div className="flex items-center gap-3">
      <span className="grid size-10 shrink-0 place-items-center rounded-xl bg-brand text-surface">
        <Route className="size-5" />
      </span>
      <p className={markOnly ? 'sr-only' : 'leading-tight'}>
        <span className="block text-base font-bold text-strong">{COMMON.product}</span>
        <span className="text-xs text-muted">{COMMON.console}</span>
      </p>
    </div>
  );
}
