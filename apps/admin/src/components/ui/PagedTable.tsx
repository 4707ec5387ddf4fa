import { Inbox } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Paged } from '@/lib/api/paged';
import { COMMON } from '@/lib/strings/common';
import { Button } from './Button';
import { FailureNotice } from './Notice';
import { Awaiting, Empty, type EmptyProps } from './States';
import { Table, type TableProps } from './Table';

export interface PagedTableProps<T> extends Omit<TableProps<T>, 'rows'> {
  list: Paged<T>;
  empty: EmptyProps;
}

const EMPTIED: EmptyProps = {
  icon: Inbox,
  title: COMMON.pageEmptied,
  hint: COMMON.pageEmptiedHint,
};

export function PagedTable<T>({ list, empty, ...table }: PagedTableProps<T>): ReactNode {
  const { query, page, previous, next } = list;
  if (!query.data) return <Awaiting queries={[query]} />;
  const rows = query.data.items;
  return (
    <div aria-busy={query.isPlaceholderData}>
      {query.error && (
        <div className="p-4">
          <FailureNotice error={query.error} />
        </div>
      )}
      {rows.length > 0 ? (
        <Table rows={rows} {...table} />
      ) : (
        <Empty {...(previous ? EMPTIED : empty)} />
      )}
      {(previous ?? query.data.nextCursor) && (
        <nav
          aria-label={COMMON.pages}
          className="flex flex-wrap items-center justify-between gap-2 border-t px-4 py-3 sm:px-5"
        >
          <Button disabled={!previous} onClick={previous}>
            {COMMON.previous}
          </Button>
          <span aria-live="polite" className="text-muted">
            {COMMON.page(page)}
          </span>
          <Button disabled={!next} onClick={next}>
            {COMMON.next}
          </Button>
        </nav>
      )}
    </div>
  );
}
