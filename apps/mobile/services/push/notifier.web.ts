import { hideMessage, showMessage } from 'react-native-flash-message';
import type { Notifier } from './localPush';
import type { PushPayload } from './PushService';

const SHOWN_MS = 5_000;
const tapHandlers = new Set<(payload: PushPayload) => void>();

/** expo-notifications cannot raise one in a browser, so the page shows it instead. */
export const notifier: Notifier = {
  prepare: () => Promise.resolve(),
  show: (payload) =>
    Promise.resolve(
      showMessage({
        message: `${payload.title}\n${payload.body}`,
        type: 'info',
        duration: SHOWN_MS,
        onPress: () => tapHandlers.forEach((handler) => handler(payload)),
      }),
    ),
  clear: () => Promise.resolve(hideMessage()),
  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
};
