import type { ServerEvents } from '@frp/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setOnline } from './device';
import { far } from './scriptedSocket';

export const pass = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

export async function press(name: string | RegExp, role = 'button') {
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(0);
}

export async function emit<E extends keyof ServerEvents>(event: E, data: ServerEvents[E]) {
  act(() => far.emit(event, data));
  await pass(0);
}

/** Takes away, or gives back, both HTTP and the socket. */
export async function setConnected(connected: boolean) {
  act(() => {
    far.mode = connected ? 'up' : 'down';
    if (!connected) far.drop();
    setOnline(connected);
  });
  await pass(0);
}
