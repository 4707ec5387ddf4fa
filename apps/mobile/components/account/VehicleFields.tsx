import type { VehicleType } from '@frp/core';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ChoiceTiles, FormField, type Tile } from '@/components/ui';
import { ACCOUNT } from '@/strings/account';

export interface VehicleValues {
  vehicleType?: VehicleType;
  plate?: string;
}

const VEHICLES: Tile<VehicleType>[] = [
  { value: 'motorbike', label: ACCOUNT.vehicles.motorbike, icon: 'two-wheeler' },
  { value: 'car', label: ACCOUNT.vehicles.car, icon: 'directions-car' },
];

export function VehicleFields(): ReactElement {
  const { control } = useFormContext<VehicleValues>();
  const { field, fieldState } = useController({ control, name: 'vehicleType' });
  return (
    <>
      <ChoiceTiles
        showLabel
        label={ACCOUNT.vehicle}
        options={VEHICLES}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormField
        control={control}
        name="plate"
        label={ACCOUNT.plate}
        hint={ACCOUNT.plateHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
