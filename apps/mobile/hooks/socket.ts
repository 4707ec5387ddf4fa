import { useEffect, useRef, useSyncExternalStore } from 'react';
import { socket } from '@/services/socket';
import type { SocketEvents } from '@/services/socket/LiveSocket';
import { useOnline } from './online';

export function useSocketEvent<E extends keyof SocketEvents>(
  event: E,
  handler: (data: SocketEvents[E]) => void,
): void {
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  useEffect(() => socket.on(event, (data) => latest.current(data)), [event]);
}

function subscribe(listener: () => void): () => void {
  const stops = [socket.on('connected', listener), socket.on('disconnected', listener)];
  return () => stops.forEach((stop) => stop());
}

/** Whether events are reaching this device. */
export function useLive(): boolean {
  const online = useOnline();
  return useSyncExternalStore(subscribe, () => socket.isLive) && online;
}
