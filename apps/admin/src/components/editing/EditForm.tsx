import type { UseMutationResult } from '@tanstack/react-query';
import type { FormEvent, ReactNode } from 'react';
import { codeOf } from '@/lib/api/failure';
import type { Edit } from '@/lib/editing/use-edit';
import { EDITING } from '@/lib/strings/editing';
import { Button } from '../ui/Button';
import { FailureNotice, Notice } from '../ui/Notice';
import { useToast } from '../ui/Toasts';
import { Conflict } from './Conflict';

interface EditFormProps<T, Payload> {
  edit: Edit<T>;
  save: UseMutationResult<unknown, Error, Payload>;
  payload: (values: T) => Payload;
  historyPath: string;
  /** The save button's label for something not saved yet, which may be saved as it stands. */
  createLabel?: string;
  onDone?: () => void;
  /** The fields, then what they would lead to. */
  children: ReactNode;
}

export const SIDE_BY_SIDE = 'grid grid-cols-1 items-start gap-5 xl:grid-cols-[5fr_7fr]';

export function EditForm<T, Payload>(props: EditFormProps<T, Payload>): ReactNode {
  const { edit, save, payload, historyPath, createLabel, onDone, children } = props;
  const toast = useToast();
  const faulty = Object.keys(edit.errors)[0];
  const inConflict = edit.conflict.length > 0 && !save.isPending;
  const saveable = edit.changed.length > 0 || createLabel !== undefined;

  const discard = (): void => {
    edit.discard();
    save.reset();
    onDone?.();
  };

  const keep = (): void => {
    edit.keepOnTop();
    save.reset();
  };

  const submit = (event: FormEvent<HTMLFormElement>): void => {
    event.preventDefault();
    edit.leaveField();
    if (faulty) return event.currentTarget.querySelector<HTMLElement>(`[name=${faulty}]`)?.focus();
    if (!saveable || inConflict || save.isPending) return;
    // The promise settles even if this form has left the screen; the form shows any failure.
    save.mutateAsync(payload(edit.values)).then(
      () => {
        toast(EDITING.saved);
        discard();
      },
      () => undefined,
    );
  };

  return (
    <form noValidate onSubmit={submit} className="grid grid-cols-1 gap-5">
      {inConflict && (
        <Conflict edit={edit} historyPath={historyPath} onKeep={keep} onDiscard={discard} />
      )}
      <fieldset disabled={save.isPending} className={`min-w-0 ${SIDE_BY_SIDE}`}>
        {children}
      </fieldset>
      {saveable && !inConflict && (
        <div className="sticky bottom-2 z-10 grid grid-cols-1 gap-2 rounded-xl border bg-surface p-2 shadow-lg sm:bottom-4 sm:p-3">
          {codeOf(save.error) === 'stale_version' ? (
            <Notice tone="caution">{EDITING.savedMeanwhile}</Notice>
          ) : (
            <FailureNotice error={save.error} />
          )}
          <div className="flex flex-wrap items-center justify-end gap-2 max-sm:*:grow sm:gap-3">
            {edit.changed.length > 0 && (
              <>
                <p className="mr-auto pl-2 font-medium max-sm:sr-only">
                  {EDITING.unsaved(edit.changed.length)}
                </p>
                <Button disabled={save.isPending} onClick={discard}>
                  {EDITING.discard}
                </Button>
              </>
            )}
            <Button type="submit" look="primary" busy={save.isPending}>
              {createLabel ?? EDITING.save}
            </Button>
          </div>
        </div>
      )}
    </form>
  );
}
