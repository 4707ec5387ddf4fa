import type { ReactElement } from 'react';
import { PlacePicker } from '@/components/places/PlacePicker';
import { ListRow } from '@/components/ui';
import { useCart, type DeliveryPlace } from '@/hooks/cart';
import { useAppDispatch } from '@/store';
import { dropoffChosen, noteTyped } from '@/store/cart';
import { RESTAURANT_WORDS as WORDS } from '@/strings/food';

interface DeliveryAddressProps extends DeliveryPlace {
  picking: boolean;
  onPickingChange: (picking: boolean) => void;
}

/** Where the food goes, and the picker that changes it. */
export function DeliveryAddress({
  place,
  locating,
  picking,
  onPickingChange,
}: DeliveryAddressProps): ReactElement {
  const dispatch = useAppDispatch();
  const { note } = useCart();
  return (
    <>
      <ListRow
        last
        chevron
        icon="place"
        title={WORDS.deliverTo}
        subtitle={place?.text ?? (locating ? WORDS.locating : WORDS.noAddress)}
        onPress={() => onPickingChange(true)}
      />
      <PlacePicker
        visible={picking}
        title={WORDS.addressTitle}
        near={place}
        onClose={() => onPickingChange(false)}
        onPick={(point, directions) => {
          dispatch(dropoffChosen(point));
          if (directions && !note.includes(directions)) {
            dispatch(noteTyped(`${note}\n${directions}`.trim()));
          }
          onPickingChange(false);
        }}
      />
    </>
  );
}
