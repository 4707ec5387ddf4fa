import { ACCOUNT_WORDS } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import { Model } from 'mongoose';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { Settings } from '../common/settings';
import { AttemptsRecord } from './schemas/attempts.schema';
import { Secret } from './secret';

const ALLOWANCES = {
  signIn: { most: 10, windowS: 900, message: ACCOUNT_WORDS.tooManySignIns },
  reset: { most: 5, windowS: 3600, message: ACCOUNT_WORDS.tooManyResets },
};
type Kind = keyof typeof ALLOWANCES;

/** Counts tries for each account, in the database so that all servers share the count. */
@Injectable()
export class AttemptsService {
  constructor(
    @InjectModel(AttemptsRecord.name) private readonly attempts: Model<AttemptsRecord>,
    private readonly secret: Secret,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  /** Refuses when the allowance is used up. Says whether any of it has been used. */
  async check(kind: Kind, subject: string): Promise<boolean> {
    const _id = this.secret.digest(kind, subject);
    const record = await this.attempts
      .findOne({ _id, expiresAt: { $gt: this.clock.now() } })
      .lean();
    this.refuseOver(kind, (record?.count ?? 0) + 1);
    return record !== null;
  }

  /** Counts a try, and refuses it if it is one too many. */
  async count(kind: Kind, subject: string): Promise<void> {
    const running = { $gt: ['$expiresAt', this.clock.now()] };
    const tally = {
      count: { $cond: [running, { $add: ['$count', 1] }, 1] },
      expiresAt: { $cond: [running, '$expiresAt', this.clock.after(ALLOWANCES[kind].windowS)] },
    };
    const record = await this.attempts
      .findByIdAndUpdate(this.secret.digest(kind, subject), [{ $set: tally }], {
        upsert: true,
        new: true,
      })
      .lean();
    this.refuseOver(kind, record.count);
  }

  async forget(kind: Kind, subject: string): Promise<void> {
    await this.attempts.deleteOne({ _id: this.secret.digest(kind, subject) });
  }

  private refuseOver(kind: Kind, count: number): void {
    const { most, message } = ALLOWANCES[kind];
    if (this.settings.rateLimits && count > most) throw new Failure('too_fast', { message });
  }
}
