import { LIMITS } from '@frp/core';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useSyncExternalStore } from 'react';
import type { Located } from '@/services/location';
import { ownPosition } from '@/services/ownPosition';
import { socket } from '@/services/socket';
import { useAppStore, type AppStore } from '@/store';
import { positionQueued } from '@/store/outbox';

export const useOwnPosition = (): Located | undefined =>
  useSyncExternalStore(ownPosition.subscribe, ownPosition.latest);

function report(store: AppStore): void {
  const located = ownPosition.latest();
  if (!located?.ok) return;
  const position = { ...located.fix, at: new Date().toISOString() };
  const nothingAhead = store.getState().outbox.entries.length === 0;
  if (nothingAhead && onlineManager.isOnline() && socket.send('driver.location', position)) return;
  store.dispatch(positionQueued({ id: randomUUID(), position }));
}

/** A phone that stands still may report nothing, so the last fix is repeated on a timer. */
export function usePositionReports(): void {
  const store = useAppStore();
  useEffect(() => {
    ownPosition.start();
    const timer = setInterval(() => report(store), LIMITS.pingEveryS * 1000);
    return () => {
      clearInterval(timer);
      ownPosition.stop();
    };
  }, [store]);
}
