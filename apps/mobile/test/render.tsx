import type { User } from '@frp/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from '@/components/ui';
import { createQueryClient } from '@/services/queryClient';
import { keepTokens } from '@/services/tokens';
import { createAppStore } from '@/store';
import { signedIn } from '@/store/session';
import { addUser } from './accountRoutes';
import { server } from './server';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Makes an account and puts its tokens on the device. */
export async function signInAs(details: Partial<User> = {}): Promise<User> {
  const user = addUser(details);
  await keepTokens(server.sessionFor(user));
  return { ...user };
}

/** A signed-in user's store and query client, and a `wrapper` for `render` or `renderHook`. */
export async function signedInProviders(details?: Partial<User>) {
  const user = await signInAs(details);
  const store = createAppStore();
  store.dispatch(signedIn(user));
  const queryClient = createQueryClient();
  // Otherwise the cache's clean-up timers keep Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  const wrapper = ({ children }) => (
    <SafeAreaProvider initialMetrics={PHONE}>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          {children}
          <ToastHost />
        </QueryClientProvider>
      </Provider>
    </SafeAreaProvider>
  );
  return { user, store, queryClient, wrapper };
}

/** One part, with no router around it. */
export async function renderPart(element, details?: Partial<User>) {
  const providers = await signedInProviders(details);
  return { ...providers, ...render(element, { wrapper: providers.wrapper }) };
}

/**
 * The whole app at a route, under fake timers. `user` and `state` are what the device held at
 * start; with neither it starts from whatever is stored, which is how to restart it.
 */
export async function renderApp(initialUrl: string, held: { user?: User; state?: object } = {}) {
  if (held.user) {
    const slices = Object.entries({ ...held.state, session: { user: held.user } });
    const stored = Object.fromEntries(slices.map(([key, slice]) => [key, JSON.stringify(slice)]));
    await AsyncStorage.setItem('persist:app', JSON.stringify(stored));
  }
  const app = renderRouter(path.join(__dirname, '../app'), { initialUrl });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return app;
}
