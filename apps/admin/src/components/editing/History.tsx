import type { Change } from '@frp/core';
import { History as HistoryIcon } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { usePaged } from '@/lib/api/paged';
import type { Difference } from '@/lib/editing/draft';
import { formatDateTime } from '@/lib/format';
import { EDITING } from '@/lib/strings/editing';
import { Card } from '../ui/Card';
import { PagedTable } from '../ui/PagedTable';
import { Lines, type Column } from '../ui/Table';
import { Differences } from './Differences';

interface HistoryProps<T> {
  path: string;
  describe: (before: T | null, after: T) => Difference[];
}

export function History<T>({ path, describe }: HistoryProps<T>): ReactNode {
  const list = usePaged<Change<T>>(path);
  const columns = useMemo<Column<Change<T>>[]>(
    () => [
      {
        head: EDITING.when,
        className: '@3xl:w-56',
        cell: ({ at, version }) => (
          <Lines strong first={formatDateTime(at)} second={EDITING.version(version)} />
        ),
      },
      {
        head: EDITING.who,
        className: '@3xl:w-60',
        cell: ({ by }) => <Lines first={by?.name ?? EDITING.startingData} second={by?.email} />,
      },
      {
        head: EDITING.what,
        cell: ({ before, after }) => {
          const changes = describe(before, after);
          return changes.length > 0 ? <Differences list={changes} /> : EDITING.nothingChanged;
        },
      },
    ],
    [describe],
  );
  return (
    <Card flush title={EDITING.history}>
      <PagedTable
        label={EDITING.history}
        list={list}
        columns={columns}
        keyOf={({ version }) => version}
        empty={{ icon: HistoryIcon, title: EDITING.noHistory, hint: EDITING.noHistoryHint }}
      />
    </Card>
  );
}
