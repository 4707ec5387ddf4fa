import type { LatLng, Point } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { PlacePicker } from '@/components/places/PlacePicker';
import { FieldError, ListRow } from '@/components/ui';
import { STORE_WORDS as WORDS } from '@/strings/partner';

interface PinFieldProps {
  pin: LatLng | null;
  onPick: (point: Point, directions: string | undefined) => void;
  error: string | undefined;
}

export function PinField({ pin, onPick, error }: PinFieldProps): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ListRow
        last
        chevron
        icon={pin ? 'where-to-vote' : 'add-location-alt'}
        title={pin ? WORDS.movePin : WORDS.setPin}
        subtitle={pin ? WORDS.pinSet : WORDS.pinUnset}
        onPress={() => setPicking(true)}
      />
      {!!error && <FieldError message={error} />}
      <PlacePicker
        visible={picking}
        title={WORDS.pinTitle}
        near={pin ?? undefined}
        pinAt={pin ?? undefined}
        onClose={() => setPicking(false)}
        onPick={(point, directions) => {
          onPick(point, directions);
          setPicking(false);
        }}
      />
    </>
  );
}
