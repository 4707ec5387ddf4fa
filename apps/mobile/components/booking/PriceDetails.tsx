import type { QuoteOption } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PriceBreakdown } from '@/components/pricing/PriceBreakdown';
import { PriceHold } from '@/components/pricing/PriceHold';
import { ModalSheet, Notice, Text, Touchable } from '@/components/ui';
import type { Quoting } from '@/hooks/quotes';
import { PRICE_WORDS as WORDS } from '@/strings/pricing';
import { space, TOUCH } from '@/theme';

interface PriceDetailsProps {
  quoting: Quoting;
  option: QuoteOption | undefined;
}

/** How long the price is held, and the way to its breakdown. */
export function PriceDetails({ quoting, option }: PriceDetailsProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.row}>
      <PriceHold quoting={quoting} />
      {option && (
        <>
          <Touchable onPress={() => setOpen(true)} style={styles.link}>
            <Text variant="label" colour="primary">
              {WORDS.details}
            </Text>
          </Touchable>
          <ModalSheet visible={open} title={WORDS.details} onClose={() => setOpen(false)}>
            <PriceBreakdown price={option} />
            <Notice
              tone="neutral"
              icon="lock-outline"
              message={option.source === 'estimate' ? WORDS.estimated : WORDS.fixed}
            />
          </ModalSheet>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginVertical: -space.md,
  },
  link: { justifyContent: 'center' },
});
