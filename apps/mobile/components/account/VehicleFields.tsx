import { VEHICLE_TYPES, type VehicleType } from '@frp/core';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { VEHICLE_ICONS } from '@/components/orders/icons';
import { ChoiceTiles, FormField } from '@/components/ui';
import { ACCOUNT } from '@/strings/account';
import { VEHICLE_LABELS } from '@/strings/orders';

export interface VehicleValues {
  vehicleType?: VehicleType;
  plate?: string;
}

const VEHICLES = VEHICLE_TYPES.map((value) => ({
  value,
  label: VEHICLE_LABELS[value],
  icon: VEHICLE_ICONS[value],
}));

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
