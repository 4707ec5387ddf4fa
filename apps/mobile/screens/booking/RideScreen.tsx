import { VEHICLE_TYPES, type QuoteOption, type VehicleType } from '@frp/core';
import type { ReactElement } from 'react';
import { BookingPage } from '@/components/booking/BookingPage';
import { FareTiles } from '@/components/booking/FareTiles';
import { useTrip } from '@/hooks/useTrip';
import { useAppDispatch, useAppSelector } from '@/store';
import { choicesChanged } from '@/store/booking';
import { RIDE_WORDS as WORDS } from '@/strings/booking';
import { VEHICLE_LABELS } from '@/strings/orders';

const SHEET_HEIGHT = 500;

export function RideScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const trip = useTrip('ride');
  const preferred = useAppSelector((state) => state.booking.vehicleType);
  const options = trip.quoting.quote?.options ?? [];
  const optionFor = (vehicle: VehicleType): QuoteOption | undefined =>
    options.find(({ vehicleType }) => vehicleType === vehicle);
  // A city may not offer the vehicle that was used last.
  const option = optionFor(preferred) ?? options[0];
  const vehicleType = option?.vehicleType ?? preferred;

  const tiles = (
    <FareTiles
      label={WORDS.choice}
      quoting={trip.quoting}
      value={vehicleType}
      onChange={(chosen) => dispatch(choicesChanged({ vehicleType: chosen }))}
      choices={VEHICLE_TYPES.map((value) => ({
        value,
        label: VEHICLE_LABELS[value],
        art: value,
        facts: WORDS.facts(value, optionFor(value)?.durationS),
        option: optionFor(value),
      }))}
    />
  );

  return (
    <BookingPage
      title={WORDS.title}
      trip={trip}
      option={option}
      tiles={tiles}
      sheetHeight={SHEET_HEIGHT}
      bookLabel={WORDS.book(vehicleType)}
      onBook={(priced, paymentMethod) => trip.book(priced, paymentMethod, { vehicleType })}
    />
  );
}
