import type { Order, Point } from '@frp/core';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { typedMobile } from '@/services/typedMobile';
import { useAppDispatch } from '@/store';
import { choicesChanged, endChosen, tripChanged } from '@/store/booking';
import type { NotedPlace, TripType } from '@/store/booking';
import { askAhead } from './quotes';

interface TripStarts {
  /** From `here`, or with no position, from the pickup that the form already has. */
  rideTo: (place: NotedPlace, here: Point | undefined) => Promise<void>;
  bookAgain: (order: Order & { type: TripType }) => void;
}

/** Ways to open a booking form already filled in. */
export function useStartTrip(): TripStarts {
  const client = useQueryClient();
  const dispatch = useAppDispatch();
  return {
    async rideTo(place, here) {
      const type = 'ride';
      await askAhead(client, here ? { type, pickup: here, dropoff: place.point } : null);
      if (here) dispatch(endChosen({ type, end: 'pickup', place: null }));
      dispatch(endChosen({ type, end: 'dropoff', place }));
      router.navigate('/ride');
    },
    bookAgain({ type, pickup, dropoff, note, vehicleType, parcelSize, recipient, description }) {
      dispatch(tripChanged({ type, note, pickup: { point: pickup }, dropoff: { point: dropoff } }));
      if (parcelSize && recipient && description) {
        const typed = { ...recipient, mobile: typedMobile(recipient.mobile) };
        dispatch(choicesChanged({ parcelSize, parcelDetails: { recipient: typed, description } }));
      } else {
        dispatch(choicesChanged({ vehicleType }));
      }
      router.navigate(`/${type}`);
    },
  };
}
