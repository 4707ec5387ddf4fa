import { randomBytes } from 'node:crypto';
import { isBlocked, LIMITS, type User } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import { Model, type FilterQuery } from 'mongoose';
import { OnAccountChanged } from '../accounts/account-events';
import { Clock } from '../common/clock';
import { Lease } from '../common/lease';
import { SessionRecord } from './schemas/session.schema';
import { Secret } from './secret';

export interface OpenSession {
  sessionId: string;
  userId: string;
  refreshToken: string;
}

const REFRESH_S = LIMITS.refreshTokenDays * 86_400;
/** An ended session matters until its last access token has run out, on any server's clock. */
const ENDED_MATTERS_S = LIMITS.accessTokenS + 60;

@Injectable()
export class SessionsService {
  private readonly ended = new Lease(async () => {
    const endedAt = { $gt: this.clock.after(-ENDED_MATTERS_S) };
    const rows = await this.sessions.find({ endedAt }, { _id: 1 }).lean();
    return new Set(rows.map(({ _id }) => _id.toHexString()));
  });

  constructor(
    @InjectModel(SessionRecord.name) private readonly sessions: Model<SessionRecord>,
    private readonly secret: Secret,
    private readonly clock: Clock,
  ) {}

  async open(userId: string): Promise<OpenSession> {
    const refreshToken = randomBytes(32).toString('base64url');
    const { _id } = await this.sessions.create({
      userId,
      tokenHashes: [this.hash(refreshToken)],
      expiresAt: this.clock.after(REFRESH_S),
    });
    return { sessionId: _id.toHexString(), userId, refreshToken };
  }

  /**
   * Swaps a refresh token for its successor. The successor follows from the token, so a client
   * whose reply was lost gets the same one again; the old token dies when the new one is used.
   */
  async rotate(presented: string): Promise<OpenSession | undefined> {
    const refreshToken = this.secret.digest('successor', presented);
    const hash = this.hash(presented);
    const record = await this.sessions
      .findOneAndUpdate(
        { tokenHashes: hash, expiresAt: { $gt: this.clock.now() } },
        { tokenHashes: [this.hash(refreshToken), hash], expiresAt: this.clock.after(REFRESH_S) },
      )
      .lean();
    return record
      ? { sessionId: record._id.toHexString(), userId: record.userId, refreshToken }
      : undefined;
  }

  async hasEnded(sessionId: string): Promise<boolean> {
    return (await this.ended.get()).has(sessionId);
  }

  end(refreshToken: string): Promise<void> {
    return this.endWhere({ tokenHashes: this.hash(refreshToken) });
  }

  endAll(userId: string): Promise<void> {
    return this.endWhere({ userId, endedAt: { $exists: false } });
  }

  @OnAccountChanged()
  async endIfBlocked(user: User): Promise<void> {
    if (isBlocked(user)) await this.endAll(user.id);
  }

  private async endWhere(filter: FilterQuery<SessionRecord>): Promise<void> {
    const { modifiedCount } = await this.sessions.updateMany(filter, {
      tokenHashes: [],
      endedAt: this.clock.now(),
      expiresAt: this.clock.after(ENDED_MATTERS_S),
    });
    if (modifiedCount > 0) await Lease.outlast();
  }

  private hash(refreshToken: string): string {
    return this.secret.digest('refresh', refreshToken);
  }
}
