export interface PushPayload {
  title: string;
  body: string;
  /** The screen that a tap opens. A newer message for the same screen replaces the older. */
  path: string;
}

export interface PushMessage extends PushPayload {
  /** False when it arrives, true when it is tapped. */
  opened: boolean;
}

export interface PushService {
  /** Says whose device this is. With no vendor the token is the account's id; null ends it. */
  register(token: string | null): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Reaches `userId` only if they are registered on this device. */
  send(userId: string, payload: PushPayload): Promise<void>;
}
