'use client';

import { formatMobile, type User, type WaitingReset } from '@frp/core';
import { KeyRound } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { PageHeader } from '@/layout/PageHeader';
import { RESETS, useMakeResetCode } from '@/lib/api/people';
import { formatDateTime } from '@/lib/format';
import { COMMON, TITLES } from '@/lib/strings/common';
import { PEOPLE, RESET_WORDS as WORDS, ROLE_NAMES } from '@/lib/strings/people';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { SearchableList } from '../ui/SearchableList';
import { Lines, type Column } from '../ui/Table';
import { useToast } from '../ui/Toasts';
import { contactColumn } from './columns';

const COLUMNS: Column<WaitingReset>[] = [
  {
    head: PEOPLE.account,
    cell: ({ user }) => <Lines strong first={user.name} second={ROLE_NAMES[user.role]} />,
  },
  contactColumn(({ user }) => user),
  { head: PEOPLE.requested, cell: ({ requestedAt }) => formatDateTime(requestedAt) },
  {
    head: WORDS.code,
    cell: ({ codeExpiresAt }) =>
      codeExpiresAt ? WORDS.codeUntil(formatDateTime(codeExpiresAt)) : WORDS.noCode,
  },
];

export function ResetsPage(): ReactNode {
  const makeCode = useMakeResetCode();
  const [made, setMade] = useState<{ user: User; code: string }>();
  const toast = useToast();
  const forget = (): void => setMade(undefined);

  const actions = ({ id, user, codeExpiresAt }: WaitingReset): ReactNode => {
    const label = codeExpiresAt ? WORDS.remake : WORDS.make;
    return (
      <Button
        look="tonal"
        aria-label={COMMON.actionOn(label, user.name)}
        disabled={makeCode.isPending}
        onClick={() =>
          makeCode.mutate(id, { onSuccess: ({ code }) => setMade({ user, code }), onError: toast })
        }
      >
        {label}
      </Button>
    );
  };

  return (
    <>
      <PageHeader title={TITLES.resets} lead={WORDS.lead} />
      <SearchableList
        label={TITLES.resets}
        path={RESETS}
        columns={COLUMNS}
        keyOf={({ id }) => id}
        actions={actions}
        searchHint={PEOPLE.searchHint}
        empty={{ icon: KeyRound, title: WORDS.none, hint: WORDS.noneHint }}
      />
      {made && (
        <Dialog
          title={WORDS.codeTitle(made.user.name)}
          onClose={forget}
          onSubmit={forget}
          actions={
            <Button type="submit" look="primary">
              {WORDS.done}
            </Button>
          }
        >
          <p className="rounded-xl bg-brand-tint py-5 text-center text-4xl font-bold tracking-widest text-brand-deep tabular-nums">
            {made.code}
          </p>
          <p>
            {WORDS.readTo(formatMobile(made.user.mobile) || made.user.email)} {WORDS.codeTerms}
          </p>
        </Dialog>
      )}
    </>
  );
}
