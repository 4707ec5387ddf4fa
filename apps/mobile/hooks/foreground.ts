import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);

export const useForeground = (): boolean =>
  useSyncExternalStore(subscribe, () => focusManager.isFocused());
