import type { PushMessage, PushPayload, PushService } from './PushService';

/** How one platform puts a message in front of its user. */
export interface Notifier {
  prepare(): Promise<unknown>;
  show(payload: PushPayload): Promise<unknown>;
  clear(): Promise<unknown>;
  onTap(handler: (payload: PushPayload) => void): () => void;
}

export function localPush(notifier: Notifier): PushService {
  let registered: string | null = null;
  const handlers = new Set<(message: PushMessage) => void>();

  return {
    async register(token) {
      registered = token;
      await (token === null ? notifier.clear() : notifier.prepare());
    },
    onMessage(handler) {
      handlers.add(handler);
      const stopTaps = notifier.onTap((payload) => handler({ ...payload, opened: true }));
      return () => {
        handlers.delete(handler);
        stopTaps();
      };
    },
    async send(userId, payload) {
      if (userId !== registered) return;
      await notifier.show(payload);
      handlers.forEach((handler) => handler({ ...payload, opened: false }));
    },
  };
}
