import { USER_STATUSES, type User } from '@frp/core';
import { useState, type ReactNode } from 'react';
import { useReview, type PartnerPath } from '@/lib/api/people';
import { COMMON } from '@/lib/strings/common';
import { PEOPLE, STATUSES } from '@/lib/strings/people';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Select } from '../ui/Field';
import { FailureNotice } from '../ui/Notice';
import { SearchableList, type SearchableListProps } from '../ui/SearchableList';
import { useToast } from '../ui/Toasts';
import { contactColumn, statusColumn } from './columns';

interface Partner {
  id: string;
  name: string;
}

interface PartnerListProps<T> extends Pick<
  SearchableListProps<T>,
  'label' | 'columns' | 'empty' | 'searchHint'
> {
  path: PartnerPath;
  accountOf: (row: T) => User;
  /** What a suspension does to this kind of partner. */
  suspendLead: string;
}

export function PartnerList<T extends Partner>({
  path,
  accountOf,
  suspendLead,
  columns,
  ...list
}: PartnerListProps<T>): ReactNode {
  const [status, setStatus] = useState('');
  const [suspending, setSuspending] = useState<Partner>();
  const [approve, suspend] = [useReview(path, 'approve'), useReview(path, 'suspend')];
  const toast = useToast();

  const closeDialog = (): void => {
    setSuspending(undefined);
    suspend.reset();
  };

  const confirmSuspension = ({ id, name }: Partner): void =>
    suspend.mutate(id, {
      onSuccess: () => {
        toast(PEOPLE.suspended(name));
        closeDialog();
      },
    });

  const actions = (row: T): ReactNode => {
    const { status: now } = accountOf(row);
    const approval = now === 'suspended' ? PEOPLE.reinstate : PEOPLE.approve;
    return (
      <>
        {(now === 'pending' || now === 'suspended') && (
          <Button
            look={now === 'pending' ? 'primary' : 'tonal'}
            aria-label={COMMON.actionOn(approval, row.name)}
            disabled={approve.isPending && approve.variables === row.id}
            onClick={() =>
              approve.mutateAsync(row.id).then(() => toast(PEOPLE.approved(row.name)), toast)
            }
          >
            {approval}
          </Button>
        )}
        {(now === 'pending' || now === 'active') && (
          <Button
            look="wary"
            aria-label={COMMON.actionOn(PEOPLE.suspend, row.name)}
            onClick={() => setSuspending(row)}
          >
            {PEOPLE.suspend}
          </Button>
        )}
      </>
    );
  };

  return (
    <>
      <SearchableList
        {...list}
        path={path}
        filters={{ status: status || undefined }}
        columns={[...columns, contactColumn(accountOf), statusColumn(accountOf)]}
        keyOf={({ id }) => id}
        actions={actions}
      >
        <Select
          label={PEOPLE.status}
          value={status}
          onChange={(event) => setStatus(event.target.value)}
          className="max-sm:grow"
        >
          <option value="">{PEOPLE.anyStatus}</option>
          {USER_STATUSES.map((value) => (
            <option key={value} value={value}>
              {STATUSES[value]}
            </option>
          ))}
        </Select>
      </SearchableList>
      {suspending && (
        <Dialog
          title={PEOPLE.suspendTitle(suspending.name)}
          onClose={closeDialog}
          onSubmit={() => confirmSuspension(suspending)}
          actions={
            <>
              <Button onClick={closeDialog}>{PEOPLE.keep}</Button>
              <Button type="submit" look="danger" busy={suspend.isPending}>
                {PEOPLE.suspend}
              </Button>
            </>
          }
        >
          <p>{suspendLead}</p>
          <FailureNotice error={suspend.error} />
        </Dialog>
      )}
    </>
  );
}
