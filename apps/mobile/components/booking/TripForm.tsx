import type { QuoteOption } from '@frp/core';
import type { ReactElement, ReactNode } from 'react';
import { KnownPlaces } from '@/components/places/KnownPlaces';
import { PaymentChoice } from '@/components/pricing/PaymentChoice';
import { Notice } from '@/components/ui';
import { useKnownPlaces } from '@/hooks/useKnownPlaces';
import type { Trip } from '@/hooks/useTrip';
import { PLACE_WORDS } from '@/strings/places';
import { DriverNote } from './DriverNote';
import { PriceDetails } from './PriceDetails';
import { QuoteProblem } from './QuoteProblem';
import { TripEnds } from './TripEnds';

const KNOWN_PLACES_SHOWN = 4;

export interface TripFormProps {
  trip: Trip;
  /** The chosen vehicle or size, once it has a price. */
  option: QuoteOption | undefined;
  tiles: ReactNode;
  /** What the service asks for beyond the trip. */
  children?: ReactNode;
}

/** The two ends, then places to fill a missing one, or else the price and the rest of the form. */
export function TripForm({ trip, option, tiles, children }: TripFormProps): ReactElement {
  const { pickup, dropoff, missing, here, quoting, setPicking } = trip;
  const known = useKnownPlaces(dropoff ?? pickup, KNOWN_PLACES_SHOWN);
  const price = quoting.failure ? (
    <QuoteProblem
      failure={quoting.failure}
      onRetry={quoting.retry}
      onChange={(end, onMap) => setPicking({ end, onMap })}
    />
  ) : (
    <>
      {tiles}
      <PriceDetails quoting={quoting} option={option} />
    </>
  );
  return (
    <>
      <TripEnds trip={trip} onChange={(end) => setPicking({ end })} />
      {!pickup && here.status !== 'locating' && here.status !== 'ready' && (
        <Notice tone="waiting" icon="location-off" message={PLACE_WORDS.location[here.status]} />
      )}
      {missing && known.count > 0 ? (
        <KnownPlaces known={known} onPick={(place) => trip.choose(missing, place)} />
      ) : (
        <>
          {price}
          {children}
          <PaymentChoice />
          <DriverNote note={trip.note} onChange={trip.setNote} />
        </>
      )}
    </>
  );
}
