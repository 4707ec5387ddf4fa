import type { LatLng, Order } from '@frp/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppMap } from '@/components/map/AppMap';
import { Screen, Sheet } from '@/components/ui';
import { isCarrying } from '@/services/orders/job';
import { orderTitle } from '@/strings/orders';
import { TRACKING_WORDS } from '@/strings/tracking';
import { radius } from '@/theme';

interface TripPageProps {
  order: Order;
  driverAt: (LatLng & { heading: number }) | undefined;
  footer?: ReactNode;
  children: ReactNode;
}

/** The leg under way. It is framed once, so that a moving marker does not undo the user's panning. */
function useLeg(order: Order, driverAt: LatLng | undefined): LatLng[] {
  const [setOutFrom, setSetOutFrom] = useState(driverAt);
  if (!setOutFrom !== !driverAt) setSetOutFrom(driverAt);
  const { lat, lng } = order.pickup;
  const other = (!isCarrying(order) && setOutFrom) || order.dropoff;
  return useMemo(
    () => [
      { lat, lng },
      { lat: other.lat, lng: other.lng },
    ],
    [lat, lng, other.lat, other.lng],
  );
}

/** An order's map under a sheet: the customer's tracking and the driver's job. */
export function TripPage({ order, driverAt, footer, children }: TripPageProps): ReactElement {
  const fit = useLeg(order, driverAt);
  return (
    <Screen title={orderTitle(order)} scroll={false}>
      <AppMap
        label={TRACKING_WORDS.map}
        markers={[
          { ...order.pickup, id: 'pickup', kind: order.type === 'food' ? 'store' : 'pickup' },
          { ...order.dropoff, id: 'dropoff', kind: 'dropoff' },
          ...(driverAt ? [{ ...driverAt, id: 'driver', kind: order.vehicleType }] : []),
        ]}
        route={{ polyline: order.polyline, dashed: order.source === 'estimate' }}
        fit={fit}
        padding={{ top: 0, bottom: radius.sheet }}
        style={styles.map}
      />
      <Sheet footer={footer} style={styles.sheet}>
        {children}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginBottom: -radius.sheet },
  sheet: { height: '64%', maxHeight: '64%' },
});
