import { SOCKET_UNAUTHENTICATED, type ServerEvents } from '@frp/core';

/** The far end of the app's WebSocket, which says only what a test tells it to. */
class ScriptedSocket {
  /** Every frame that the app sent, across connections. */
  sent: { event: string; data: Record<string, unknown> }[] = [];
  connections = 0;
  /** `down` refuses connections; `silent` takes frames and never answers, like a dead link. */
  mode: 'up' | 'down' | 'silent' = 'up';
  refusedTokens: string[] = [];
  tokenValidForS = 900;
  wire: Wire | undefined;

  emit<E extends keyof ServerEvents>(event: E, data: ServerEvents[E]) {
    this.wire?.onmessage?.({ data: JSON.stringify({ event, data }) });
  }

  drop(code = 1006) {
    const { wire } = this;
    this.wire = undefined;
    wire?.onclose?.({ code });
  }

  framesOf(event: string) {
    return this.sent.filter((frame) => frame.event === event).map((frame) => frame.data);
  }

  hear(frame: ScriptedSocket['sent'][number]) {
    this.sent.push(frame);
    if (this.mode !== 'up') return;
    if (frame.event === 'ping') this.emit('pong', {});
    if (frame.event !== 'auth') return;
    if (this.refusedTokens.includes(String(frame.data.token))) this.drop(SOCKET_UNAUTHENTICATED);
    else this.emit('auth.ok', { validForS: this.tokenValidForS });
  }
}

class Wire {
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((close: { code: number }) => void) | null = null;

  constructor() {
    far.connections += 1;
    far.wire = this;
    void Promise.resolve().then(() => (far.mode === 'down' ? far.drop() : this.onopen?.()));
  }

  send(text: string) {
    void Promise.resolve().then(() => far.hear(JSON.parse(text)));
  }

  close() {
    if (far.wire === this) far.wire = undefined;
  }
}

export const far = new ScriptedSocket();

/** Makes every WebSocket that the app opens lead to `far`, with its script wiped. */
export function scriptSocket() {
  Object.assign(far, new ScriptedSocket(), { wire: undefined });
  Object.assign(globalThis, { WebSocket: Wire });
}
