import type { Restaurant } from '@frp/core';
import type { ReactElement } from 'react';
import { SwitchRow, toast } from '@/components/ui';
import { useSwitchStore } from '@/hooks/ownStore';
import { useUser } from '@/hooks/session';
import { failureMessage } from '@/services/api';
import { STORE_WORDS as WORDS } from '@/strings/partner';

function captionOf({ open, openNow }: Restaurant, pending: boolean): string {
  if (!open) return WORDS.switchedOff;
  if (pending) return WORDS.openOnceApproved;
  return openNow ? WORDS.openNow : WORDS.outsideHours;
}

/** Takes effect at once, without Save. */
export function StoreSwitch({ store }: { store: Restaurant }): ReactElement {
  const { mutate, isPending, variables } = useSwitchStore();
  return (
    <SwitchRow
      label={WORDS.open}
      caption={captionOf(store, useUser().status === 'pending')}
      value={isPending ? variables : store.open}
      disabled={isPending}
      onChange={(open) =>
        mutate(open, { onError: (error) => toast(failureMessage(error), 'danger') })
      }
    />
  );
}
