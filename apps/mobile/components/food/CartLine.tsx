import { formatMoney, LIMITS, subtotalOf } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Stepper, Text } from '@/components/ui';
import type { ReviewedLine } from '@/hooks/checkout';
import { CHECKOUT_WORDS as WORDS } from '@/strings/food';
import { colours, space } from '@/theme';

interface CartLineProps extends ReviewedLine {
  onChange: (qty: number) => void;
}

export function CartLine({ line, change, unavailable, onChange }: CartLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="strong" colour={unavailable ? 'secondary' : 'strong'}>
            {line.name}
          </Text>
          <Text variant="secondary">
            <Text variant="label" colour={unavailable ? 'secondary' : 'primary'}>
              {formatMoney(subtotalOf([line]))}
            </Text>
            {line.qty > 1 && ` · ${WORDS.each(formatMoney(line.priceCentavos))}`}
          </Text>
        </View>
        {unavailable ? (
          <Button
            compact
            pill
            variant="danger"
            label={WORDS.remove}
            aria-label={WORDS.removeItem(line.name)}
            onPress={() => onChange(0)}
          />
        ) : (
          <Stepper label={line.name} value={line.qty} max={LIMITS.itemMaxQty} onChange={onChange} />
        )}
      </View>
      <Notice tone={unavailable ? 'danger' : 'waiting'} message={change} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colours.rule },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
});
