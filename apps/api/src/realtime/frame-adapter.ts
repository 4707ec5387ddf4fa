import { isRecord } from '@frp/core';
import type { INestApplicationContext } from '@nestjs/common';
import { WsAdapter } from '@nestjs/platform-ws';
import type { WebSocketServer } from 'ws';

/** The one handler that every frame goes to, so that none escapes the rate limit or a reply. */
export const ANY_FRAME = 'frame';

export interface IncomingFrame {
  event?: unknown;
  data?: unknown;
}

function parse(text: string): IncomingFrame {
  try {
    const frame: unknown = JSON.parse(text);
    return isRecord(frame) ? frame : {};
  } catch {
    return {};
  }
}

/** Handles a socket's frames one at a time, in order, and stops reading while they wait. */
export class FrameAdapter extends WsAdapter {
  constructor(app: INestApplicationContext) {
    super(app, {
      maxConcurrentMessages: 1,
      messageParser: (raw) => ({ event: ANY_FRAME, data: parse((raw as Buffer).toString()) }),
    });
  }

  /** `ws` has already closed a socket that broke the protocol, and anyone could fill the log so. */
  override bindErrorHandler(server: WebSocketServer): WebSocketServer {
    return server.on('connection', (socket) => socket.on('error', () => undefined));
  }
}
