import type { Change } from '@frp/core';
import type { ReactNode } from 'react';
import { usePaged } from '@/lib/api/paged';
import type { Name } from '@/lib/editing/draft';
import type { Edit } from '@/lib/editing/use-edit';
import { formatDateTime } from '@/lib/format';
import { EDITING } from '@/lib/strings/editing';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Differences } from './Differences';

interface ConflictProps<T> {
  edit: Edit<T>;
  historyPath: string;
  onKeep: () => void;
  onDiscard: () => void;
}

const reveal = (element: HTMLElement | null): void => element?.scrollIntoView({ block: 'nearest' });

export function Conflict<T>({ edit, historyPath, onKeep, onDiscard }: ConflictProps<T>): ReactNode {
  const last = usePaged<Change<unknown>>(historyPath).query.data?.items[0];

  const mine = (field: string): string | undefined => {
    const name = field as Name<T>;
    if (!edit.changed.includes(name)) return undefined;
    return EDITING.youTyped(
      edit.errors[name] ? edit.text(name) : edit.rules[name].shown(edit.values[name]),
    );
  };

  return (
    <div ref={reveal}>
      <Notice tone="caution" title={EDITING.conflictTitle}>
        <div className="mt-1 grid grid-cols-1 gap-2">
          <p>
            {last?.by &&
              `${EDITING.lastSavedBy(last.by.name, last.by.email, formatDateTime(last.at))} `}
            {EDITING.conflictLead}
          </p>
          <Differences list={edit.conflict} remark={mine} />
          <div className="my-1 flex flex-wrap gap-2 max-sm:*:grow">
            <Button look="primary" onClick={onKeep}>
              {EDITING.keepMine}
            </Button>
            <Button onClick={onDiscard}>{EDITING.takeTheirs}</Button>
          </div>
        </div>
      </Notice>
    </div>
  );
}
