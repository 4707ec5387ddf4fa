import type { Order } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Text } from '@/components/ui';
import { useQueueStep } from '@/hooks/job';
import { allows, owesCash } from '@/services/orders/job';
import { JOB_WORDS as WORDS, stepLabel } from '@/strings/driver';
import { radius, space, tones } from '@/theme';

export function CashPanel({ order }: { order: Order }): ReactElement {
  const queueStep = useQueueStep(order.id);
  if (order.paymentMethod === 'online') {
    return <Notice tone="success" icon="credit-card" message={WORDS.paidOnline} />;
  }
  if (!owesCash(order)) {
    const message = WORDS.collected(order.totalCentavos);
    return <Notice tone="success" icon="check-circle" message={message} />;
  }
  return (
    <View style={styles.panel}>
      <View style={styles.words}>
        <Text variant="section">{WORDS.collect(order.totalCentavos)}</Text>
        <Text variant="secondary" colour="body">
          {WORDS.collectFrom[order.type]}
        </Text>
      </View>
      {allows(order, 'cash_collected') && (
        <Button
          compact
          label={stepLabel('cash_collected')}
          onPress={() => queueStep('cash_collected')}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.base,
    backgroundColor: tones.cooking.fill,
  },
  words: { flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});
