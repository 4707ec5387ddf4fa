import type { OrderPayload, OrderType, ParcelSize, PaymentMethod } from '@frp/core';
import type { Point, Recipient, VehicleType } from '@frp/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSameSpot } from '@/services/places';

export type TripType = Exclude<OrderType, 'food'>;
export type End = 'pickup' | 'dropoff';

export interface NotedPlace {
  point: Point;
  /** What was typed with the place for the driver, such as "Blk 5 Lot 12". */
  note?: string;
}

export interface TripDraft {
  /** Null follows the current location. */
  pickup: NotedPlace | null;
  dropoff: NotedPlace | null;
  note: string;
}

/** As typed: nothing here has been checked yet. */
export interface ParcelDetails {
  recipient: Recipient;
  description: string;
}

export interface BookingAttempt {
  payload: OrderPayload;
  totalCentavos: number;
  pickup: Point;
  dropoff: Point;
}

export interface BookingState extends Record<TripType, TripDraft> {
  parcelDetails: ParcelDetails;
  parcelSize: ParcelSize;
  vehicleType: VehicleType;
  paymentMethod: PaymentMethod;
  recentPlaces: NotedPlace[];
  recentRecipients: Recipient[];
  /** Sent, with no verdict yet. Kept so that only the very same request can follow it. */
  unanswered: Partial<Record<OrderType, BookingAttempt>>;
}

const RECENT_PLACES = 8;
const RECENT_RECIPIENTS = 5;

const blankTrip: TripDraft = { pickup: null, dropoff: null, note: '' };

export const blankBooking: BookingState = {
  ride: blankTrip,
  parcel: blankTrip,
  parcelDetails: { recipient: { name: '', mobile: '' }, description: '' },
  parcelSize: 'document',
  vehicleType: 'motorbike',
  paymentMethod: 'cash',
  recentPlaces: [],
  recentRecipients: [],
  unanswered: {},
};

const latestFirst = <T>(list: T[], latest: T, same: (a: T, b: T) => boolean, max: number): T[] =>
  [latest, ...list.filter((other) => !same(other, latest))].slice(0, max);

/** A place's line leaves the note with that place, unless the customer has reworded it. */
function exchangeLine(note: string, leaving: string | undefined, arriving?: string): string {
  const lines = note.split('\n').filter((line) => line !== leaving && line !== arriving);
  return [arriving, ...lines].filter(Boolean).join('\n');
}

type ForTrip<T> = PayloadAction<T & { type: TripType }>;
type Choices = Pick<BookingState, 'vehicleType' | 'parcelSize' | 'paymentMethod' | 'parcelDetails'>;

const slice = createSlice({
  name: 'booking',
  initialState: blankBooking,
  reducers: {
    endChosen(state, { payload }: ForTrip<{ end: End; place: NotedPlace | null }>) {
      const draft = state[payload.type];
      draft.note = exchangeLine(draft.note, draft[payload.end]?.note, payload.place?.note);
      draft[payload.end] = payload.place;
    },
    tripChanged(state, { payload: { type, ...changes } }: ForTrip<Partial<TripDraft>>) {
      Object.assign(state[type], changes);
    },
    choicesChanged(state, { payload }: PayloadAction<Partial<Choices>>) {
      Object.assign(state, payload);
    },
    placeUsed(state, { payload }: PayloadAction<NotedPlace>) {
      const same = (a: NotedPlace, b: NotedPlace): boolean => isSameSpot(a.point, b.point);
      state.recentPlaces = latestFirst(state.recentPlaces, payload, same, RECENT_PLACES);
    },
    orderSent(state, { payload }: PayloadAction<{ type: OrderType; attempt: BookingAttempt }>) {
      state.unanswered[payload.type] = payload.attempt;
    },
    /** The server is known not to have made the order. */
    orderDropped(state, { payload: type }: PayloadAction<OrderType>) {
      delete state.unanswered[type];
    },
    orderPlaced(state, { payload }: PayloadAction<{ type: OrderType; payload: OrderPayload }>) {
      const { type } = payload;
      const { recipient, retryOf } = payload.payload;
      delete state.unanswered[type];
      if (type === 'food' || retryOf) return;
      state[type] = blankTrip;
      if (!recipient) return;
      state.parcelDetails = blankBooking.parcelDetails;
      const same = (a: Recipient, b: Recipient): boolean => a.mobile === b.mobile;
      state.recentRecipients = latestFirst(
        state.recentRecipients,
        recipient,
        same,
        RECENT_RECIPIENTS,
      );
    },
  },
});

export const bookingReducer = slice.reducer;
export const {
  endChosen,
  tripChanged,
  choicesChanged,
  placeUsed,
  orderSent,
  orderDropped,
  orderPlaced,
} = slice.actions;
