import { randomBytes } from 'node:crypto';
import { ACCOUNT_WORDS } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service';
import { OperatorError } from '../common/operator-error';
import { AuthService } from './auth.service';
import { hashPassword } from './passwords';

/** The suffix makes sure of the letter and the digit that every password needs. */
export const randomPassword = (): string => `${randomBytes(12).toString('hex')}a1`;

/** Nobody signs up as an administrator: only a command on the server makes one. */
@Injectable()
export class AdministratorsService {
  constructor(
    private readonly accounts: AccountsService,
    private readonly auth: AuthService,
  ) {}

  /** Says whether it made one: it does not if there is any already. */
  async createFirst(email: string, password: string): Promise<boolean> {
    if (await this.anyExists()) return false;
    try {
      await this.create(email, password);
      return true;
    } catch (error) {
      // Another server starting on the same database may have got there first.
      if (await this.anyExists()) return false;
      throw error;
    }
  }

  async createOrRecover(email: string, password: string): Promise<'created' | 'recovered'> {
    const found = await this.accounts.credentials(email);
    if (!found) return this.create(email, password).then(() => 'created');
    if (found.user.role !== 'admin') throw new OperatorError(ACCOUNT_WORDS.notAnAdministrator);
    await this.auth.replacePassword(found.user.id, password);
    return 'recovered';
  }

  private async anyExists(): Promise<boolean> {
    return (await this.accounts.list({ role: 'admin' }, { limit: 1 })).items.length > 0;
  }

  private async create(email: string, password: string): Promise<void> {
    const passwordHash = await hashPassword(password);
    await this.accounts.create({
      role: 'admin',
      name: ACCOUNT_WORDS.administratorName,
      email,
      passwordHash,
    });
  }
}
