import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sentenceFor } from '@/lib/api/failure';
import { COMMON } from '@/lib/strings/common';
import { Button } from './Button';

export interface EmptyProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function Empty({ icon: Icon, title, hint, children }: EmptyProps): ReactNode {
  return (
    <div className="flex flex-col items-center px-5 py-14 text-center">
      <span className="mb-4 grid size-14 place-items-center rounded-full bg-fill text-muted">
        <Icon className="size-6" />
      </span>
      <p className="max-w-md text-base font-semibold text-strong">{title}</p>
      {hint && <p className="mt-1 max-w-sm text-muted">{hint}</p>}
      {children && <div className="mt-5">{children}</div>}
    </div>
  );
}

export function Loading(): ReactNode {
  return (
    <p role="status" className="flex items-center justify-center gap-2 py-24 text-muted">
      <LoaderCircle className="size-5 animate-spin text-brand" />
      {COMMON.loading}
    </p>
  );
}

/** What stands in for data that has not arrived: a spinner, or the failure with a way to retry. */
export function Awaiting({ queries }: { queries: UseQueryResult[] }): ReactNode {
  const failed = queries.filter((query) => query.isError);
  if (!failed[0]) return <Loading />;
  return (
    <div role="alert">
      <Empty icon={CloudOff} title={sentenceFor(failed[0].error)}>
        <Button onClick={() => failed.forEach((query) => void query.refetch())}>
          {COMMON.retry}
        </Button>
      </Empty>
    </div>
  );
}
