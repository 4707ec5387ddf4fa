import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { socket } from '@/services/socket';
import { rememberMessage } from './chat';
import { refetchOrders, rememberOrder, rememberPosition } from './orders';
import { useSocketEvent } from './socket';

/** Keeps the socket up, and the orders on screen in step with it. */
export function useConnection(): void {
  const client = useQueryClient();
  useSocketEvent('order.status', (order) => rememberOrder(client, order));
  useSocketEvent('driver.location', (position) => rememberPosition(client, position));
  useSocketEvent('message.new', (message) => rememberMessage(client, message));
  useSocketEvent('connected', () => refetchOrders(client));

  useEffect(() => {
    socket.start();
    const stops = [
      onlineManager.subscribe(() => socket.check()),
      focusManager.subscribe((focused) => focused && socket.check()),
    ];
    return () => {
      stops.forEach((stop) => stop());
      socket.stop();
    };
  }, []);
}
