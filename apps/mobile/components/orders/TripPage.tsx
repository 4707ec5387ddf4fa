import type { LatLng, Order } from '@frp/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppMap, type MapMarker } from '@/components/map/AppMap';
import { Screen, Sheet } from '@/components/ui';
import { orderTitle } from '@/strings/orders';
import { TRACKING_WORDS } from '@/strings/tracking';
import { radius } from '@/theme';

interface TripPageProps {
  order: Order;
  driverAt: (LatLng & { heading: number }) | undefined;
  footer?: ReactNode;
  children: ReactNode;
}

/** An order's map under a sheet: the customer's tracking and the driver's job. */
export function TripPage({ order, driverAt, footer, children }: TripPageProps): ReactElement {
  const markers: MapMarker[] = [
    { ...order.pickup, id: 'pickup', kind: order.type === 'food' ? 'store' : 'pickup' },
    { ...order.dropoff, id: 'dropoff', kind: 'dropoff' },
  ];
  if (driverAt) markers.push({ ...driverAt, id: 'driver', kind: order.vehicleType });
  return (
    <Screen title={orderTitle(order)} scroll={false}>
      <AppMap
        label={TRACKING_WORDS.map}
        markers={markers}
        route={{ polyline: order.polyline, dashed: order.source === 'estimate' }}
        fit={markers}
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
