'use client';

import type { ReactNode } from 'react';
import { PageHeader } from '@/layout/PageHeader';
import { useGateway, useSetGateway } from '@/lib/api/orders';
import { TITLES } from '@/lib/strings/common';
import { GATEWAY_WORDS as WORDS } from '@/lib/strings/orders';
import { Card } from '../ui/Card';
import { FailureNotice, Notice } from '../ui/Notice';
import { Awaiting } from '../ui/States';
import { Lines } from '../ui/Table';

export function PaymentsPage(): ReactNode {
  const gateway = useGateway();
  const change = useSetGateway();
  const approving = gateway.data?.mode === 'approve';
  return (
    <>
      <PageHeader title={TITLES.payments} lead={WORDS.lead} />
      <Card title={WORDS.title} className="max-w-2xl">
        {gateway.data ? (
          <div className="flex items-center justify-between gap-4">
            <Lines strong first={WORDS.switchLabel} second={WORDS.effect[gateway.data.mode]} />
            <button
              type="button"
              role="switch"
              aria-label={WORDS.switchLabel}
              aria-checked={approving}
              aria-busy={change.isPending}
              onClick={() => change.mutate({ mode: approving ? 'decline' : 'approve' })}
              className="group min-h-11 shrink-0 rounded-full aria-busy:opacity-60"
            >
              <span className="block w-13 rounded-full bg-outline p-1 transition-colors group-aria-checked:bg-brand">
                <span className="block size-6 rounded-full bg-surface transition-transform group-aria-checked:translate-x-5" />
              </span>
            </button>
          </div>
        ) : (
          <Awaiting queries={[gateway]} />
        )}
        <FailureNotice error={change.error} />
        {approving && <Notice tone="caution">{WORDS.warning}</Notice>}
      </Card>
    </>
  );
}
