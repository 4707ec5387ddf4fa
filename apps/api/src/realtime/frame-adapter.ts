import { WsAdapter } from '@nestjs/platform-ws';
import type { WebSocketServer } from 'ws';

/** Nest's `ws` adapter, leaving each socket's frames and errors to the gateway. */
export class FrameAdapter extends WsAdapter {
  /** Nest drops unknown frames uncounted, and builds a stream for each socket and each frame. */
  override bindMessageHandlers(): void {}

  /** `ws` has already closed a socket that broke the protocol, and anyone could fill the log so. */
  override bindErrorHandler(server: WebSocketServer): WebSocketServer {
    return server.on('connection', (socket) => socket.on('error', () => undefined));
  }
}
