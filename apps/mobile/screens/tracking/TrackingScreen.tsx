import { customerMayCancel, isActive, type Order } from '@frp/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RetryOrder } from '@/components/booking/RetryOrder';
import { AmountRow } from '@/components/orders/AmountRow';
import { ContactRow } from '@/components/orders/ContactRow';
import { VEHICLE_ICONS } from '@/components/orders/icons';
import { OrderUnavailable } from '@/components/orders/OrderUnavailable';
import { Stops } from '@/components/orders/Stops';
import { TripPage } from '@/components/orders/TripPage';
import { CancelDialog } from '@/components/tracking/CancelDialog';
import { LastPosition } from '@/components/tracking/LastPosition';
import { LateCancel } from '@/components/tracking/LateCancel';
import { Timeline } from '@/components/tracking/Timeline';
import { Button, Card, Text } from '@/components/ui';
import { useOrder } from '@/hooks/orders';
import { statusLabel } from '@/strings/orders';
import { PRICE_WORDS } from '@/strings/pricing';
import { statusSentence, TRACKING_WORDS as WORDS } from '@/strings/tracking';
import { space } from '@/theme';

function Tracking({ order }: { order: Order }): ReactElement {
  const [cancelling, setCancelling] = useState(false);
  const { id, status, driver } = order;
  const active = isActive(status);
  const mayCancel = customerMayCancel(status);
  const openReceipt = (): void => router.push(`/receipt/${id}`);

  let footer: ReactElement | undefined;
  if (mayCancel) {
    footer = <Button label={WORDS.cancel} variant="danger" onPress={() => setCancelling(true)} />;
  } else if (status === 'no_driver') {
    footer = <RetryOrder order={order} />;
  } else if (!active) {
    footer = <Button label={WORDS.receipt} variant="tonal" onPress={openReceipt} />;
  }

  return (
    <TripPage order={order} driverAt={driver?.location} footer={footer}>
      <View aria-live="polite" style={styles.status}>
        <Text heading={2} variant="section">
          {statusLabel(status)}
        </Text>
        <Text variant="secondary">{statusSentence(order)}</Text>
      </View>
      {driver?.location && <LastPosition at={driver.location.at} />}
      {driver && (
        <Card bordered style={styles.driver}>
          <ContactRow
            contact={driver}
            icon={VEHICLE_ICONS[driver.vehicleType]}
            caption={WORDS.vehicle(driver.vehicleType, driver.plate)}
            chatOrderId={id}
          />
        </Card>
      )}
      <Timeline order={order} />
      <Stops pickup={order.pickup} dropoff={order.dropoff} />
      <AmountRow label={WORDS.total[order.paymentMethod]} centavos={order.totalCentavos} />
      {active && (
        <Button compact variant="tonal" label={PRICE_WORDS.details} onPress={openReceipt} />
      )}
      {active && !mayCancel && <LateCancel type={order.type} />}
      {cancelling && active && <CancelDialog orderId={id} onClose={() => setCancelling(false)} />}
    </TripPage>
  );
}

export function TrackingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  if (!query.data) return <OrderUnavailable title={WORDS.title} query={query} />;
  return <Tracking key={id} order={query.data} />;
}

const styles = StyleSheet.create({
  status: { gap: 2 },
  driver: { paddingVertical: 0, paddingHorizontal: space.md },
});
