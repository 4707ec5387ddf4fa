import { useState, type ReactNode } from 'react';
import { usePaged, type Filters } from '@/lib/api/paged';
import { useSettled } from '@/lib/use-settled';
import { Card } from './Card';
import { PagedTable, type PagedTableProps } from './PagedTable';
import { NO_MATCHES, SearchField } from './SearchField';

const POLL_MS = 10_000;

export interface SearchableListProps<T> extends Omit<PagedTableProps<T>, 'list'> {
  path: string;
  searchHint: string;
  filters?: Filters;
  /** The controls that set `filters`. */
  children?: ReactNode;
}

/** One of the server's lists, searched and paged there, and kept fresh while it is in view. */
export function SearchableList<T>(props: SearchableListProps<T>): ReactNode {
  const { path, searchHint, filters, empty, children, ...table } = props;
  const [typed, setTyped] = useState('');
  const narrowing = { ...filters, q: useSettled(typed.trim()) || undefined };
  const list = usePaged<T>(path, narrowing, POLL_MS);
  return (
    <>
      <div role="search" className="flex flex-wrap gap-3">
        <SearchField
          placeholder={searchHint}
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
        />
        {children}
      </div>
      <Card flush>
        <PagedTable
          list={list}
          empty={Object.values(narrowing).some(Boolean) ? NO_MATCHES : empty}
          {...table}
        />
      </Card>
    </>
  );
}
