import type { OrderPayload, PaymentMethod, Point, QuoteOption } from '@frp/core';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/store';
import { endChosen, tripChanged } from '@/store/booking';
import type { End, NotedPlace, TripType } from '@/store/booking';
import { askAhead, useQuote, type Quoting } from './quotes';
import { useCurrentPlace, type CurrentPlace } from './useCurrentPlace';
import { usePlaceOrder, type Placing } from './usePlaceOrder';

type Details = Pick<OrderPayload, 'vehicleType' | 'parcelSize' | 'recipient' | 'description'>;

/** The end being chosen. `onMap` opens the picker on that end's pin, to correct it. */
type Picking = { end: End; onMap?: boolean } | undefined;

export interface Trip extends Record<End, Point | undefined> {
  type: TripType;
  here: CurrentPlace;
  /** Whether the pickup is wherever the phone is. */
  following: boolean;
  /** The end that waits on the customer. A pickup still being located does not. */
  missing: End | undefined;
  note: string;
  quoting: Quoting;
  placing: Placing;
  picking: Picking;
  setPicking: (picking: Picking) => void;
  choose: (end: End, place: NotedPlace) => Promise<void>;
  swap: () => void;
  setNote: (note: string) => void;
  book: (option: QuoteOption, paymentMethod: PaymentMethod, details: Details) => void;
}

/** What a ride and a parcel share: two ends, their price, a note, and booking. */
export function useTrip(type: TripType): Trip {
  const client = useQueryClient();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.booking[type]);
  const [picking, setPicking] = useState<Picking>();
  const here = useCurrentPlace();
  const placing = usePlaceOrder(type);
  const sent = placing.unanswered?.attempt;
  const pickup = sent?.pickup ?? draft.pickup?.point ?? here.place;
  const dropoff = sent?.dropoff ?? draft.dropoff?.point;
  const quoting = useQuote(pickup && dropoff && !sent ? { type, pickup, dropoff } : null);
  const unlocated = !pickup && here.status !== 'locating';

  return {
    type,
    missing: dropoff ? (unlocated ? 'pickup' : undefined) : 'dropoff',
    here,
    following: !draft.pickup && !sent,
    pickup,
    dropoff,
    note: draft.note,
    quoting,
    placing,
    picking,
    setPicking,
    async choose(end, place) {
      const [from, to] = end === 'pickup' ? [place.point, dropoff] : [pickup, place.point];
      await askAhead(client, from && to ? { type, pickup: from, dropoff: to } : null);
      const { lat, lng } = place.point;
      const follow = end === 'pickup' && lat === here.place?.lat && lng === here.place.lng;
      dispatch(endChosen({ type, end, place: follow && !place.note ? null : place }));
      setPicking(undefined);
    },
    swap() {
      const from = draft.pickup ?? (pickup && { point: pickup });
      if (from && dropoff) dispatch(tripChanged({ type, pickup: draft.dropoff, dropoff: from }));
    },
    setNote: (note) => void dispatch(tripChanged({ type, note })),
    book({ totalCentavos }, paymentMethod, details) {
      if (!quoting.quote || !pickup || !dropoff) return;
      const payload = { quoteId: quoting.quote.id, paymentMethod, note: draft.note, ...details };
      placing.place({ payload, totalCentavos, pickup, dropoff });
    },
  };
}
