import type { PaymentMethod, QuoteOption } from '@frp/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stops } from '@/components/orders/Stops';
import { KnownPlaces } from '@/components/places/KnownPlaces';
import { PlacePicker } from '@/components/places/PlacePicker';
import { PaymentChoice } from '@/components/pricing/PaymentChoice';
import { Button, KeyboardSafe, Notice, OfflineBanner, Sheet, Text } from '@/components/ui';
import { useKnownPlaces } from '@/hooks/useKnownPlaces';
import type { Trip } from '@/hooks/useTrip';
import { useAppSelector } from '@/store';
import type { End } from '@/store/booking';
import { BOOKING_WORDS, TRIP_WORDS } from '@/strings/booking';
import { PLACE_WORDS } from '@/strings/places';
import { BookButton } from './BookButton';
import { DriverNote } from './DriverNote';
import { MAP_HEADER_HEIGHT, MapHeader } from './MapHeader';
import { PriceDetails } from './PriceDetails';
import { QuoteProblem } from './QuoteProblem';
import { TripEnds } from './TripEnds';
import { TripMap } from './TripMap';

const KNOWN_PLACES_SHOWN = 4;
/** The sheet's share of a small screen. Below `CRAMPED`, as with a keyboard up, it takes all. */
const SHEET_SHARE = 0.68;
const CRAMPED = 480;

interface BookingPageProps {
  title: string;
  trip: Trip;
  /** The chosen vehicle or size, once it has a price. */
  option: QuoteOption | undefined;
  tiles: ReactNode;
  /** What the service asks for beyond the trip. */
  children?: ReactNode;
  /** Fixed, so that the map holds still while the sheet's content changes. */
  sheetHeight: number;
  bookLabel: string;
  onBook: (option: QuoteOption, paymentMethod: PaymentMethod) => void;
}

type Picking = { end: End; onMap?: boolean };

function TripForm(props: BookingPageProps & { onPick: (picking: Picking) => void }): ReactElement {
  const { trip, option, tiles, children, onPick } = props;
  const { pickup, dropoff, missing, here, quoting } = trip;
  const known = useKnownPlaces(dropoff ?? pickup, KNOWN_PLACES_SHOWN);
  return (
    <>
      <TripEnds trip={trip} onChange={(end) => onPick({ end })} />
      {!pickup && here.status !== 'locating' && here.status !== 'ready' && (
        <Notice tone="waiting" icon="location-off" message={PLACE_WORDS.location[here.status]} />
      )}
      {missing && known.count > 0 ? (
        <KnownPlaces known={known} onPick={(place) => trip.choose(missing, place)} />
      ) : (
        <>
          {quoting.failure ? (
            <QuoteProblem
              failure={quoting.failure}
              onRetry={quoting.retry}
              onChange={(end, onMap) => onPick({ end, onMap })}
            />
          ) : (
            <>
              {tiles}
              <PriceDetails quoting={quoting} option={option} />
            </>
          )}
          {children}
          <PaymentChoice />
          <DriverNote note={trip.note} onChange={trip.setNote} />
        </>
      )}
    </>
  );
}

/** A sheet over a map, with a footer that books: the frame of both the ride and the parcel. */
export function BookingPage(props: BookingPageProps): ReactElement {
  const { title, trip, option, sheetHeight, bookLabel, onBook } = props;
  const { pickup, dropoff, missing, quoting, placing } = trip;
  const [picking, setPicking] = useState<Picking>();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const room = window.height < CRAMPED ? window.height : window.height * SHEET_SHARE;
  const height = Math.min(sheetHeight * window.fontScale + insets.bottom, room);

  const method = useAppSelector((state) => state.booking.paymentMethod);

  const footer = missing ? (
    <Button label={TRIP_WORDS.choose[missing]} onPress={() => setPicking({ end: missing })} />
  ) : (
    <BookButton
      label={TRIP_WORDS.paying(bookLabel, method)}
      quoting={quoting}
      option={option}
      placing={placing}
      onBook={(paymentMethod) => option && onBook(option, paymentMethod)}
    />
  );

  return (
    <KeyboardSafe>
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <TripMap
          pickup={pickup}
          dropoff={dropoff}
          option={option}
          pricing={quoting.loading}
          top={insets.top + MAP_HEADER_HEIGHT}
        />
        <OfflineBanner />
        <MapHeader title={title} option={option} />
      </View>
      <Sheet footer={footer} style={[styles.sheet, { height }]}>
        {placing.unanswered ? (
          <>
            <Text heading={2} variant="section">
              {BOOKING_WORDS.unansweredTitle}
            </Text>
            <Stops {...placing.unanswered.attempt} />
          </>
        ) : (
          <TripForm {...props} onPick={setPicking} />
        )}
      </Sheet>
      {picking && (
        <PlacePicker
          visible
          title={TRIP_WORDS.ask[picking.end]}
          near={picking.end === 'dropoff' ? pickup : (pickup ?? dropoff)}
          pinAt={picking.onMap ? trip[picking.end] : undefined}
          onClose={() => setPicking(undefined)}
          onPick={async (point, note) => {
            await trip.choose(picking.end, { point, note });
            setPicking(undefined);
          }}
        />
      )}
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  top: { flexGrow: 1 },
  sheet: { flexShrink: 1, maxHeight: '100%' },
});
