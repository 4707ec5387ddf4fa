import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BookAgain } from '@/components/history/BookAgain';
import { OrderCard } from '@/components/orders/OrderCard';
import { PagedList, Screen } from '@/components/ui';
import { usePastOrders } from '@/hooks/orders';
import { TABS } from '@/strings/common';
import { HISTORY_WORDS as WORDS } from '@/strings/history';

export function HistoryScreen(): ReactElement {
  return (
    <Screen title={TABS.history} large grey scroll={false}>
      <PagedList
        query={usePastOrders()}
        keyOf={(order) => order.id}
        renderItem={(order) => (
          <OrderCard order={order} onPress={() => router.navigate(`/receipt/${order.id}`)}>
            <BookAgain order={order} />
          </OrderCard>
        )}
        empty={{
          icon: 'receipt-long',
          title: WORDS.emptyTitle,
          message: WORDS.emptyMessage,
          action: { label: WORDS.emptyAction, onPress: () => router.navigate('/ride') },
        }}
      />
    </Screen>
  );
}
