import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PendingApproval } from '@/components/approval/PendingApproval';
import { Board } from '@/components/partner/Board';
import { NoStore, SET_UP_STORE } from '@/components/partner/NoStore';
import { StoreSwitch } from '@/components/partner/StoreSwitch';
import { Unloaded } from '@/components/partner/Unloaded';
import { Screen } from '@/components/ui';
import { useActiveOrders } from '@/hooks/orders';
import { useOwnStore } from '@/hooks/ownStore';
import { useUser } from '@/hooks/session';
import { BOARD_WORDS as WORDS } from '@/strings/partner';
import { colours, space } from '@/theme';

const EDIT_MENU = { label: WORDS.editMenu, onPress: (): void => router.navigate('/partner/menu') };

export function BoardScreen(): ReactElement {
  const pending = useUser().status === 'pending';
  const { data: store } = useOwnStore();
  const orders = useActiveOrders();

  if (pending || store === null) {
    return (
      <Screen large title={WORDS.title}>
        {pending ? (
          <PendingApproval role="restaurant" action={store ? EDIT_MENU : SET_UP_STORE} />
        ) : (
          <NoStore />
        )}
      </Screen>
    );
  }
  return (
    <Screen large grey scroll={false} title={WORDS.title}>
      {store && (
        <View style={styles.store}>
          <StoreSwitch store={store} />
        </View>
      )}
      {orders.data ? <Board orders={orders.data} /> : <Unloaded query={orders} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  store: { paddingHorizontal: space.gutter, backgroundColor: colours.surface },
});
