'use client';

import type { User } from '@frp/core';
import { UserX } from 'lucide-react';
import type { ReactNode } from 'react';
import { PageHeader } from '@/layout/PageHeader';
import { DELETIONS } from '@/lib/api/people';
import { formatDateTime } from '@/lib/format';
import { TITLES } from '@/lib/strings/common';
import { DELETION_WORDS as WORDS, PEOPLE, ROLE_NAMES } from '@/lib/strings/people';
import { Badge } from '../ui/Badge';
import { SearchableList } from '../ui/SearchableList';
import { Lines, type Column } from '../ui/Table';
import { contactColumn } from './columns';

const COLUMNS: Column<User>[] = [
  {
    head: PEOPLE.account,
    cell: ({ name, role }) => <Lines strong first={name} second={ROLE_NAMES[role]} />,
  },
  contactColumn((user) => user),
  { head: PEOPLE.requested, cell: ({ deletionRequestedAt: at }) => at && formatDateTime(at) },
  {
    head: PEOPLE.status,
    cell: ({ erasedAt }) =>
      erasedAt ? (
        <Lines
          first={<Badge tone="good">{PEOPLE.erased}</Badge>}
          second={formatDateTime(erasedAt)}
        />
      ) : (
        <Badge tone="caution">{WORDS.waiting}</Badge>
      ),
  },
];

export function DeletionsPage(): ReactNode {
  return (
    <>
      <PageHeader title={TITLES.deletions} lead={WORDS.lead} />
      <SearchableList
        label={TITLES.deletions}
        path={DELETIONS}
        columns={COLUMNS}
        keyOf={({ id }) => id}
        searchHint={PEOPLE.searchHint}
        empty={{ icon: UserX, title: WORDS.none, hint: WORDS.noneHint }}
      />
    </>
  );
}
