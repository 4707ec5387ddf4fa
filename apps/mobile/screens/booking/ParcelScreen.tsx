import { PARCEL_SIZES, type ParcelSize, type QuoteOption } from '@frp/core';
import type { ReactElement } from 'react';
import { BookingPage } from '@/components/booking/BookingPage';
import { FareTiles } from '@/components/booking/FareTiles';
import { ParcelFields } from '@/components/booking/ParcelFields';
import { useParcelForm } from '@/hooks/useParcelForm';
import { useTrip } from '@/hooks/useTrip';
import { useAppDispatch, useAppSelector } from '@/store';
import { choicesChanged } from '@/store/booking';
import { PARCEL_WORDS as WORDS } from '@/strings/booking';
import { SIZE_LABELS } from '@/strings/pricing';

const SHEET_HEIGHT = 600;

export function ParcelScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const trip = useTrip('parcel');
  const form = useParcelForm();
  const parcelSize = useAppSelector((state) => state.booking.parcelSize);
  const optionFor = (size: ParcelSize): QuoteOption | undefined =>
    trip.quoting.quote?.options.find((option) => option.parcelSize === size);

  const tiles = (
    <FareTiles
      label={WORDS.choice}
      quoting={trip.quoting}
      value={parcelSize}
      onChange={(chosen) => dispatch(choicesChanged({ parcelSize: chosen }))}
      choices={PARCEL_SIZES.map((value) => ({
        value,
        label: SIZE_LABELS[value],
        art: value === 'small' ? 'box' : value,
        facts: WORDS.fits[value],
        option: optionFor(value),
      }))}
    />
  );

  return (
    <BookingPage
      title={WORDS.title}
      trip={trip}
      option={optionFor(parcelSize)}
      tiles={tiles}
      sheetHeight={SHEET_HEIGHT}
      bookLabel={WORDS.book}
      onBook={(priced, paymentMethod) =>
        void form.handleSubmit((details) =>
          trip.book(priced, paymentMethod, { parcelSize, ...details }),
        )()
      }
    >
      <ParcelFields form={form} />
    </BookingPage>
  );
}
