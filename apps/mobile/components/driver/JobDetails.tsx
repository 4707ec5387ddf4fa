import type { Order } from '@frp/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountRow } from '@/components/orders/AmountRow';
import { ContactRow } from '@/components/orders/ContactRow';
import { Stops } from '@/components/orders/Stops';
import { Text } from '@/components/ui';
import { JOB_WORDS as WORDS } from '@/strings/driver';

function Detail({ label, text }: { label: string; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <View>
      <Text variant="caption">{label}</Text>
      <Text>{text}</Text>
    </View>
  );
}

export function JobDetails({ order }: { order: Order }): ReactElement {
  const { id, type, customer, recipient, restaurant, parcelSize, items } = order;
  const dishes = items.map(({ qty, name }) => WORDS.dish(qty, name)).join('\n');
  return (
    <>
      <Detail label={WORDS.note} text={order.note} />
      <View>
        <ContactRow
          icon="person"
          contact={customer}
          caption={WORDS.customer[type]}
          chatOrderId={id}
        />
        {recipient && (
          <ContactRow icon="person-pin" contact={recipient} caption={WORDS.recipient} />
        )}
        {restaurant && (
          <ContactRow icon="storefront" contact={restaurant} caption={WORDS.restaurant} />
        )}
      </View>
      {parcelSize && <Detail label={WORDS.parcel(parcelSize)} text={order.description} />}
      <Detail label={WORDS.dishes} text={dishes} />
      <Stops pickup={order.pickup} dropoff={order.dropoff} />
      <AmountRow label={WORDS.earns} centavos={order.feeCentavos} />
    </>
  );
}
