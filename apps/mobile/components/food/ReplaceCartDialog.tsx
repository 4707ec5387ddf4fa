import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui';
import type { CartFiller } from '@/hooks/cart';
import { CART_WORDS as WORDS } from '@/strings/food';

export function ReplaceCartDialog({ filler }: { filler: CartFiller }): ReactElement | null {
  if (!filler.inTheWay) return null;
  return (
    <ConfirmDialog
      visible
      title={WORDS.replaceTitle}
      message={WORDS.replaceWhy(filler.inTheWay.name)}
      confirmLabel={WORDS.replace}
      cancelLabel={WORDS.keep}
      onConfirm={filler.replace}
      onCancel={filler.keep}
    />
  );
}
