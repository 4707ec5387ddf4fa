import { randomInt } from 'node:crypto';
import {
  ACCOUNT_WORDS,
  isBlocked,
  LIMITS,
  type IssuedResetCode,
  type Page,
  type ResetConfirmPayload,
  type ResetStarted,
  type SearchPageQuery,
  type Session,
  type User,
  type WaitingReset,
} from '@frp/core';
import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import { Model } from 'mongoose';
import { AccountsService } from '../accounts/accounts.service';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { logFault } from '../common/faults';
import { AttemptsService } from './attempts.service';
import { AuthService } from './auth.service';
import { Mailer } from './mailer';
import { ResetRecord } from './schemas/reset.schema';
import { Secret } from './secret';

@Injectable()
export class ResetsService {
  constructor(
    @InjectModel(ResetRecord.name) private readonly resets: Model<ResetRecord>,
    private readonly accounts: AccountsService,
    private readonly auth: AuthService,
    private readonly attempts: AttemptsService,
    private readonly mailer: Mailer,
    private readonly secret: Secret,
    private readonly clock: Clock,
  ) {}

  async request(login: string): Promise<ResetStarted> {
    const user = (await this.accounts.credentials(login))?.user;
    await this.attempts.count('reset', user?.id ?? login);
    const byMail = this.mailer.configured;
    if (user && !isBlocked(user)) {
      const request = { requestedAt: this.clock.now(), waiting: !byMail };
      await this.resets.updateOne({ _id: user.id }, request, { upsert: true });
      // Not awaited: a slow mail server would tell the caller that the account exists.
      if (byMail) this.mailCode(user).catch((error: unknown) => logFault('reset mail', error));
    }
    return { delivery: byMail ? 'email' : 'operator' };
  }

  async issueCode(userId: string): Promise<IssuedResetCode> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const codeExpiresAt = this.clock.after(LIMITS.resetCodeS);
    const { matchedCount } = await this.resets.updateOne(
      { _id: userId },
      { codeHash: this.hash(userId, code), codeExpiresAt, tries: 0 },
    );
    if (matchedCount === 0) throw new Failure('not_found');
    return { code, expiresAt: codeExpiresAt.toISOString() };
  }

  async confirm({ login, code, password }: ResetConfirmPayload): Promise<Session> {
    const user = (await this.accounts.credentials(login))?.user;
    if (!user || isBlocked(user) || !(await this.spend(user.id, code))) {
      throw Failure.onField('invalid', 'code', ACCOUNT_WORDS.resetCodeWrong);
    }
    await this.auth.replacePassword(user.id, password);
    return this.auth.signIn({ login, password });
  }

  async waiting(query: SearchPageQuery): Promise<Page<WaitingReset>> {
    const records = new Map(
      (await this.resets.find({ waiting: true }).lean()).map((r) => [r._id, r]),
    );
    const { items, nextCursor } = await this.accounts.list({ ids: [...records.keys()] }, query);
    const toWaiting = (user: User): WaitingReset => {
      const { requestedAt, codeExpiresAt } = records.get(user.id) as ResetRecord;
      return {
        id: user.id,
        user,
        requestedAt: requestedAt.toISOString(),
        codeExpiresAt: codeExpiresAt?.toISOString() ?? null,
      };
    };
    return { items: items.map(toWaiting), nextCursor };
  }

  async erase(userId: string): Promise<void> {
    await this.resets.deleteOne({ _id: userId });
  }

  /** A code that could not be mailed waits in the console instead. */
  private async mailCode({ id, email }: User): Promise<void> {
    const { code } = await this.issueCode(id);
    if (await this.mailer.send(email, ACCOUNT_WORDS.resetSubject, ACCOUNT_WORDS.resetBody(code)))
      return;
    await this.resets.updateOne({ _id: id }, { waiting: true, $unset: { codeExpiresAt: 1 } });
  }

  /** Uses one try, and the code itself if it is right. */
  private async spend(_id: string, code: string): Promise<boolean> {
    const live = {
      codeExpiresAt: { $gt: this.clock.now() },
      tries: { $lt: LIMITS.resetCodeTries },
    };
    const tried = await this.resets.updateOne({ _id, ...live }, { $inc: { tries: 1 } });
    if (tried.matchedCount === 0) return false;
    return (
      (await this.resets.deleteOne({ _id, codeHash: this.hash(_id, code) })).deletedCount === 1
    );
  }

  private hash(userId: string, code: string): string {
    return this.secret.digest('reset code', `${userId}:${code}`);
  }
}
