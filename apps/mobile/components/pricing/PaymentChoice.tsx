import { PAYMENT_METHODS, type PaymentMethod } from '@frp/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceTiles, Icon, Text, type IconName } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/store';
import { choicesChanged } from '@/store/booking';
import { PAYMENT_LABELS, PRICE_WORDS } from '@/strings/pricing';
import { space, type Colour } from '@/theme';

const ICONS: Record<PaymentMethod, IconName> = { cash: 'payments', online: 'credit-card' };

const TILES = PAYMENT_METHODS.map((value) => ({
  value,
  label: PAYMENT_LABELS[value],
  content: (ink: Colour, chosen: boolean) => (
    <View style={styles.face}>
      <Icon name={ICONS[value]} size={20} colour={chosen ? ink : 'primary'} />
      <View style={styles.words}>
        <Text variant="label" colour={ink}>
          {PAYMENT_LABELS[value]}
        </Text>
        {value === 'online' && (
          <Text variant="caption" colour={chosen ? ink : 'secondary'}>
            {PRICE_WORDS.testPayment}
          </Text>
        )}
      </View>
    </View>
  ),
}));

/** Cash or Online. The choice is remembered, and shared by every service. */
export const PaymentChoice = memo(function PaymentChoice(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ChoiceTiles
      label={PRICE_WORDS.payment}
      options={TILES}
      value={useAppSelector((state) => state.booking.paymentMethod)}
      onChange={(paymentMethod) => dispatch(choicesChanged({ paymentMethod }))}
    />
  );
});

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -6,
  },
  words: { flexShrink: 1 },
});
