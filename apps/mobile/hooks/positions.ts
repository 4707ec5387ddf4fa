import { LIMITS } from '@frp/core';
import { onlineManager, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchPosition, type Fix, type Located } from '@/services/location';
import { socket } from '@/services/socket';
import { useAppStore, type AppStore } from '@/store';
import { positionQueued } from '@/store/outbox';

const OWN_POSITION_KEY = ['own-position'];

/** What the driver's phone last said about where it is. */
export const useOwnPosition = (): Located | undefined =>
  useQuery<Located>({ queryKey: OWN_POSITION_KEY, queryFn: skipToken }).data;

function report(store: AppStore, fix: Fix): void {
  const position = { ...fix, at: new Date().toISOString() };
  const nothingAhead = store.getState().outbox.entries.length === 0;
  if (nothingAhead && onlineManager.isOnline() && socket.send('driver.location', position)) return;
  store.dispatch(positionQueued({ id: randomUUID(), position }));
}

/** A phone that stands still may report nothing, so the last fix is repeated on a timer. */
export function usePositionReports(): void {
  const store = useAppStore();
  const client = useQueryClient();

  useEffect(() => {
    let last: Located | undefined;
    const note = (located: Located): void => {
      const isFirstFix = located.ok && !last?.ok;
      last = located;
      client.setQueryData(OWN_POSITION_KEY, located);
      if (isFirstFix) report(store, located.fix);
    };
    const watch = (): (() => void) =>
      watchPosition(
        (fix) => note({ ok: true, fix }),
        (problem) => note({ ok: false, problem }),
      );

    let stopWatching = watch();
    const timer = setInterval(() => last?.ok && report(store, last.fix), LIMITS.pingEveryS * 1000);
    // While the app was away the driver may have moved, or changed the location settings.
    const returns = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      stopWatching();
      last = undefined;
      stopWatching = watch();
    });
    return () => {
      clearInterval(timer);
      returns.remove();
      stopWatching();
    };
  }, [store, client]);
}
