import {
  driverPing,
  isRecord,
  JobResponsePayload,
  ORDER_WORDS,
  SOCKET_TOO_FAST,
  SOCKET_UNAUTHENTICATED,
} from '@frp/core';
import {
  WebSocketGateway,
  type OnGatewayConnection,
  type OnGatewayDisconnect,
} from '@nestjs/websockets';
import type { WebSocket } from 'ws';
import { TokensService } from '../auth/tokens.service';
import type { Principal } from '../common/access';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { toFailure } from '../common/faults';
import { readOrRefuse } from '../common/payload.pipe';
import { Settings } from '../common/settings';
import { DispatchService } from '../dispatch/dispatch.service';
import { TrackingService } from '../tracking/tracking.service';
import { SOCKET_LIMITS, type Connection } from './connection';
import { Connections } from './connections';

const CLOSE_CODES: Partial<Record<Failure['code'], number>> = {
  unauthenticated: SOCKET_UNAUTHENTICATED,
  too_fast: SOCKET_TOO_FAST,
};

function parse(text: Buffer): Record<string, unknown> {
  try {
    const frame: unknown = JSON.parse(text.toString());
    return isRecord(frame) ? frame : {};
  } catch {
    return {};
  }
}

function driverIdOf({ id, role }: Principal): string {
  if (role !== 'driver') throw new Failure('forbidden');
  return id;
}

/** What clients send over `/ws`. */
@WebSocketGateway({ path: '/ws', maxPayload: SOCKET_LIMITS.frameBytes })
export class RealtimeGateway implements OnGatewayConnection, OnGatewayDisconnect {
  constructor(
    private readonly connections: Connections,
    private readonly tokens: TokensService,
    private readonly dispatch: DispatchService,
    private readonly tracking: TrackingService,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  handleConnection(socket: WebSocket): void {
    const connection = this.connections.open(socket);
    socket.on('message', (text: Buffer) =>
      connection.inTurn(() => this.receive(socket, connection, text)),
    );
  }

  handleDisconnect(socket: WebSocket): void {
    this.connections.forget(socket);
  }

  private async receive(socket: WebSocket, connection: Connection, text: Buffer): Promise<void> {
    const { event, data } = parse(text);
    try {
      if (!connection.admitFrame() && this.settings.rateLimits) throw new Failure('too_fast');
      if (event === 'auth') await this.authenticate(socket, connection, data);
      else await this.serve(connection, event, data);
    } catch (error) {
      const { code, body } = toFailure('socket frame', error);
      connection.send('failure', { ...body, ...(typeof event === 'string' && { event }) });
      if (CLOSE_CODES[code]) connection.close(CLOSE_CODES[code]);
    }
  }

  private async authenticate(
    socket: WebSocket,
    connection: Connection,
    data: unknown,
  ): Promise<void> {
    if (!isRecord(data) || typeof data.token !== 'string') throw new Failure('unauthenticated');
    const principal = await this.tokens.verify(data.token);
    this.connections.join(socket, principal);
    const leftMs = principal.expiresAt.getTime() - this.clock.now().getTime();
    connection.send('auth.ok', { validForS: Math.floor(leftMs / 1000) });
    const offer = this.dispatch.offerTo(principal.id);
    if (offer) connection.send('job.offer', offer);
  }

  private async serve(connection: Connection, event: unknown, data: unknown): Promise<void> {
    const { principal } = connection;
    if (!principal || principal.expiresAt <= this.clock.now()) throw new Failure('unauthenticated');
    switch (event) {
      case 'ping':
        return connection.send('pong', {});
      case 'driver.location': {
        const driverId = driverIdOf(principal);
        const fix = driverPing(data);
        if (!fix.ok) throw new Failure('invalid', { fields: fix.error });
        return this.tracking.record(driverId, [fix.value]);
      }
      case 'job.response': {
        const driverId = driverIdOf(principal);
        const over = await this.dispatch.respond(driverId, readOrRefuse(JobResponsePayload, data));
        return over && connection.send('job.closed', over);
      }
      default:
        throw Failure.onField('invalid', 'event', ORDER_WORDS.unreadableFrame);
    }
  }
}
