import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { PERSIST, persistReducer } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { bookingReducer } from './booking';
import { cartReducer } from './cart';
import { outboxReducer } from './outbox';
import { sessionReducer, signedIn } from './session';

const slices = combineReducers({
  session: sessionReducer,
  booking: bookingReducer,
  cart: cartReducer,
  outbox: outboxReducer,
});

export type RootState = ReturnType<typeof slices>;
export type AppStore = Store<RootState>;

const blank = slices(undefined, { type: 'blank' });

/** State exists only for a signed-in user, so not even a late answer can outlive a sign-out. */
const rootReducer: Reducer<RootState> = (state, action) => {
  const next = slices(signedIn.match(action) ? blank : state, action);
  return next.session.user ? next : blank;
};

const persistence = {
  key: 'app',
  version: 1,
  storage: AsyncStorage,
  stateReconciler: autoMergeLevel2,
  timeout: 0,
};

export const createAppStore = (): AppStore =>
  configureStore({
    reducer: persistReducer<RootState>(persistence, rootReducer),
    middleware: (defaults) => defaults({ serializableCheck: { ignoredActions: [PERSIST] } }),
  });

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
