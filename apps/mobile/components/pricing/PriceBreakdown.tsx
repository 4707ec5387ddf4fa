import { formatMoney, type Price } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { LINE_LABELS, lineWorking, PRICE_WORDS, type RatedTrip } from '@/strings/pricing';
import { colours, space } from '@/theme';

/** The lines of an order or a quote's option, each with its rate, over their total. */
export function PriceBreakdown({ price }: { price: Price & RatedTrip }): ReactElement {
  return (
    <View role="list" aria-label={PRICE_WORDS.details} style={styles.lines}>
      {price.lines.map(({ kind, centavos }) => {
        const working = lineWorking(kind, price);
        return (
          <View key={kind} role="listitem" accessible style={styles.row}>
            <View style={styles.words}>
              <Text>{LINE_LABELS[kind]}</Text>
              {!!working && <Text variant="secondary">{working}</Text>}
            </View>
            <Text style={styles.amount}>{formatMoney(centavos)}</Text>
          </View>
        );
      })}
      <View role="listitem" accessible style={[styles.row, styles.total]}>
        <Text variant="bar" style={styles.words}>
          {PRICE_WORDS.total}
        </Text>
        <Text variant="bar" colour="primary" style={styles.amount}>
          {formatMoney(price.totalCentavos)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.md },
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
  total: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colours.border },
});
