import { setImmediate } from 'node:timers/promises';
import { SOCKET_UNAUTHENTICATED, type ServerEvents } from '@frp/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { WebSocket } from 'ws';
import { TokensService } from '../auth/tokens.service';
import type { Principal } from '../common/access';
import { Clock } from '../common/clock';
import { Sweeper } from '../common/sweeper';
import { Connection } from './connection';

const CHECK_EVERY_MS = 500;
const CHECKS_PER_TURN = 500;

/** This server's sockets, with a room for each user. */
@Injectable()
export class Connections implements OnModuleInit {
  private readonly bySocket = new Map<WebSocket, Connection>();
  private readonly rooms = new Map<string, Set<Connection>>();

  constructor(
    private readonly tokens: TokensService,
    private readonly sweeper: Sweeper,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.sweeper.every('sockets', CHECK_EVERY_MS, () => this.check());
  }

  open(socket: WebSocket): Connection {
    const connection = new Connection(socket);
    this.bySocket.set(socket, connection);
    return connection;
  }

  forget(socket: WebSocket): void {
    const connection = this.bySocket.get(socket);
    if (connection) this.leave(connection);
    this.bySocket.delete(socket);
  }

  /** Does nothing for a socket that closed while its token was being checked. */
  join(socket: WebSocket, principal: Principal): void {
    const connection = this.bySocket.get(socket);
    if (!connection) return;
    this.leave(connection);
    connection.principal = principal;
    this.rooms.set(principal.id, (this.rooms.get(principal.id) ?? new Set()).add(connection));
  }

  isHere(userId: string): boolean {
    return this.rooms.has(userId);
  }

  send<E extends keyof ServerEvents>(userId: string, event: E, data: ServerEvents[E]): void {
    this.rooms.get(userId)?.forEach((connection) => connection.send(event, data));
  }

  private leave(connection: Connection): void {
    if (!connection.principal) return;
    const room = this.rooms.get(connection.principal.id);
    room?.delete(connection);
    if (room?.size === 0) this.rooms.delete(connection.principal.id);
  }

  /** Revocation is asked last, since only it needs the database. */
  private async check(): Promise<void> {
    const [now, uptime] = [this.clock.now().getTime(), performance.now()];
    for (const connection of this.bySocket.values()) {
      connection.checkAlive(uptime);
      const expired = connection.principal && connection.principal.expiresAt.getTime() <= now;
      if (expired || connection.isLateToAuthenticate(uptime)) {
        connection.close(SOCKET_UNAUTHENTICATED);
      }
    }
    let asked = 0;
    for (const connection of this.bySocket.values()) {
      if (connection.principal && (await this.tokens.revoked(connection.principal))) {
        connection.close(SOCKET_UNAUTHENTICATED);
      }
      // The answers come from memory, so without this no frame would be read until the last.
      if (++asked % CHECKS_PER_TURN === 0) await setImmediate();
    }
  }
}
