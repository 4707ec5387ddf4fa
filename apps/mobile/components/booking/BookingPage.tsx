import type { PaymentMethod, QuoteOption } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stops } from '@/components/orders/Stops';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Button, KeyboardSafe, OfflineBanner, Sheet, Text } from '@/components/ui';
import { useAppSelector } from '@/store';
import { BOOKING_WORDS, TRIP_WORDS } from '@/strings/booking';
import { textRoom } from '@/theme';
import { BookButton } from './BookButton';
import { MAP_HEADER_HEIGHT, MapHeader } from './MapHeader';
import { TripForm, type TripFormProps } from './TripForm';
import { TripMap } from './TripMap';

/** The sheet's share of a small screen. Below `CRAMPED`, as with a keyboard up, it takes all. */
const SHEET_SHARE = 0.68;
const CRAMPED = 480;

interface BookingPageProps extends TripFormProps {
  title: string;
  /** Fixed, so that the map holds still while the sheet's content changes. */
  sheetHeight: number;
  bookLabel: string;
  onBook: (option: QuoteOption, paymentMethod: PaymentMethod) => void;
}

/** A sheet over a map, with a footer that books: the frame of both the ride and the parcel. */
export function BookingPage(props: BookingPageProps): ReactElement {
  const { title, trip, option, sheetHeight, bookLabel, onBook } = props;
  const { pickup, dropoff, missing, quoting, placing, picking, setPicking } = trip;
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const room = window.height < CRAMPED ? window.height : window.height * SHEET_SHARE;
  const height = textRoom(Math.min(sheetHeight + insets.bottom, room));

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
          <TripForm {...props} />
        )}
      </Sheet>
      {picking && (
        <PlacePicker
          visible
          title={TRIP_WORDS.ask[picking.end]}
          near={picking.end === 'dropoff' ? pickup : (pickup ?? dropoff)}
          pinAt={picking.onMap ? trip[picking.end] : undefined}
          onClose={() => setPicking(undefined)}
          onPick={(point, note) => trip.choose(picking.end, { point, note })}
        />
      )}
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  top: { flexGrow: 1 },
  sheet: { flexShrink: 1, maxHeight: '100%' },
});
