import { isActive } from '@frp/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BookAgain } from '@/components/history/BookAgain';
import { Receipt } from '@/components/history/Receipt';
import { Button, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useOrder } from '@/hooks/orders';
import { HISTORY_WORDS as WORDS } from '@/strings/history';

export function ReceiptScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: order, error, refetch } = useOrder(id);
  if (!order) {
    return (
      <Screen title={WORDS.receipt} grey>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  const footer = isActive(order.status) ? (
    <Button label={WORDS.track} onPress={() => router.dismissTo(`/orders/${id}`)} />
  ) : (
    <BookAgain order={order} />
  );
  return (
    <Screen title={WORDS.receipt} grey footer={footer}>
      <Receipt order={order} />
    </Screen>
  );
}
