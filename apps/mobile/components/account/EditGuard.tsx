import { useEffect, type ReactElement } from 'react';
import { DiscardGuard, toast } from '@/components/ui';
import { goBack } from '@/hooks/navigation';

interface EditGuardProps {
  dirty: boolean;
  /** What to say once the edit is saved. The page then closes. */
  saved: string | false;
}

export function EditGuard({ dirty, saved }: EditGuardProps): ReactElement {
  // Leaves from an effect, so that the question about discarding has been lifted first.
  useEffect(() => {
    if (!saved) return;
    toast(saved);
    goBack();
  }, [saved]);
  return <DiscardGuard when={dirty && !saved} />;
}
