import { subtotalOf } from '@frp/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BookButton } from '@/components/booking/BookButton';
import { CartLine } from '@/components/food/CartLine';
import { CheckoutObstacle } from '@/components/food/CheckoutObstacle';
import { DeliveryAddress } from '@/components/food/DeliveryAddress';
import { AmountRow } from '@/components/orders/AmountRow';
import { PaymentChoice } from '@/components/pricing/PaymentChoice';
import { PriceBreakdown } from '@/components/pricing/PriceBreakdown';
import { PriceHold } from '@/components/pricing/PriceHold';
import { Button, Card, EmptyState, Screen, TextField } from '@/components/ui';
import { useCart, useDeliveryPlace } from '@/hooks/cart';
import { useCheckout } from '@/hooks/checkout';
import { useAppDispatch } from '@/store';
import { linesSet, noteTyped, type CartRestaurant } from '@/store/cart';
import { CHECKOUT_WORDS as WORDS, MENU_WORDS } from '@/strings/food';
import { space } from '@/theme';

function FilledCheckout({ restaurant }: { restaurant: CartRestaurant }): ReactElement {
  const dispatch = useAppDispatch();
  const { note } = useCart();
  const delivery = useDeliveryPlace();
  const checkout = useCheckout(restaurant, delivery.place);
  const { lines, quoting, placing, option } = checkout;
  const [picking, setPicking] = useState(false);

  const footer = (
    <>
      <CheckoutObstacle
        checkout={checkout}
        delivery={delivery}
        onChangeAddress={() => setPicking(true)}
      />
      <BookButton
        label={WORDS.placeOrder}
        quoting={quoting}
        option={option}
        placing={placing}
        onBook={checkout.place}
      />
    </>
  );

  return (
    <Screen grey title={WORDS.title} footer={footer} contentStyle={styles.cards}>
      <Card style={styles.address}>
        <DeliveryAddress {...delivery} picking={picking} onPickingChange={setPicking} />
      </Card>
      <Card title={restaurant.name}>
        {lines.map((reviewed) => (
          <CartLine
            key={reviewed.line.menuItemId}
            {...reviewed}
            onChange={(qty) =>
              dispatch(linesSet({ restaurant, lines: [{ ...reviewed.line, qty }] }))
            }
          />
        ))}
        <Button
          compact
          variant="plain"
          icon="add"
          label={WORDS.addMore}
          onPress={() => router.dismissTo(`/restaurants/${restaurant.id}`)}
        />
      </Card>
      <Card>
        <TextField
          multiline
          label={WORDS.note}
          hint={WORDS.noteHint}
          error={checkout.noteError}
          value={note}
          onChangeText={(typed) => dispatch(noteTyped(typed))}
        />
      </Card>
      <Card title={WORDS.payment}>
        <PaymentChoice />
      </Card>
      <Card title={WORDS.price}>
        {option ? (
          <PriceBreakdown price={option} />
        ) : (
          <AmountRow label={WORDS.subtotal} centavos={subtotalOf(lines.map(({ line }) => line))} />
        )}
        <PriceHold quoting={quoting} />
      </Card>
    </Screen>
  );
}

export function CheckoutScreen(): ReactElement {
  const { restaurant } = useCart();
  if (restaurant) return <FilledCheckout restaurant={restaurant} />;
  return (
    <Screen title={WORDS.title}>
      <EmptyState
        icon="shopping-bag"
        title={WORDS.emptyTitle}
        message={WORDS.emptyHint}
        action={{ label: MENU_WORDS.browse, onPress: () => router.dismissTo('/restaurants') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  address: { paddingVertical: space.xs },
});
