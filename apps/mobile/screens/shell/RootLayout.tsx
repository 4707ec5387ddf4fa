import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { PageStack } from '@/components/shell/PageStack';
import { SessionKeeper } from '@/components/shell/SessionKeeper';
import { ToastHost } from '@/components/ui';
import { useSession } from '@/hooks/session';
import { followOtherTabs } from '@/services/otherTabs';
import { createQueryClient } from '@/services/queryClient';
import { createAppStore } from '@/store';
import { colours, COLUMN } from '@/theme';

/** A closed route leads to the first open one, which is `start`. */
function GuardedRoutes(): ReactElement {
  const { user } = useSession();
  return (
    <>
      {user && <SessionKeeper key={user.id} />}
      <PageStack>
        <Stack.Screen name="start" options={{ animation: 'none' }} />
        <Stack.Protected guard={!user}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'customer'}>
          <Stack.Screen name="(customer)" />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'driver'}>
          <Stack.Screen name="driver" />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'restaurant'}>
          <Stack.Screen name="partner" />
        </Stack.Protected>
        <Stack.Protected guard={!!user}>
          <Stack.Screen name="(shared)" />
        </Stack.Protected>
      </PageStack>
    </>
  );
}

export function RootLayout(): ReactElement {
  const [store] = useState(createAppStore);
  const [persistor] = useState(() => persistStore(store));
  const [queryClient] = useState(createQueryClient);
  useEffect(() => followOtherTabs(), []);
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        <View style={styles.window}>
          <View role="main" style={styles.column}>
            <PersistGate persistor={persistor}>
              <GuardedRoutes />
            </PersistGate>
            <ToastHost />
          </View>
        </View>
      </QueryClientProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colours.primaryTint },
  column: { ...COLUMN, overflow: 'hidden', backgroundColor: colours.surface },
});
