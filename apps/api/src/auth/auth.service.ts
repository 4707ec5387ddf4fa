import {
  isBlocked,
  type Session,
  type SignInPayload,
  type SignUpPayload,
  type User,
} from '@frp/core';
import { Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service';
import { Failure } from '../common/failure';
import { AttemptsService } from './attempts.service';
import { hashPassword, passwordMatches } from './passwords';
import { SessionsService, type OpenSession } from './sessions.service';
import { TokensService } from './tokens.service';

@Injectable()
export class AuthService {
  constructor(
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsService,
    private readonly tokens: TokensService,
    private readonly attempts: AttemptsService,
  ) {}

  async signUp({ password, ...details }: SignUpPayload): Promise<Session> {
    const passwordHash = await hashPassword(password);
    const user = await this.accounts.create({ ...details, passwordHash });
    return this.hand(user, await this.sessions.open(user.id));
  }

  async signIn({ login, password }: SignInPayload): Promise<Session> {
    const found = await this.accounts.credentials(login);
    const subject = found?.user.id ?? login;
    await this.attempts.check('signIn', subject);
    if (!(await passwordMatches(password, found?.passwordHash)) || !found) {
      await this.attempts.count('signIn', subject);
      throw new Failure('wrong_credentials');
    }
    // Checked again, since guesses sent together all pass the first check.
    if (await this.attempts.check('signIn', subject)) await this.attempts.forget('signIn', subject);
    if (isBlocked(found.user)) throw new Failure('account_blocked');

    // A suspension or reset while the password was being checked could not end this session.
    const session = await this.sessions.open(found.user.id);
    const now = await this.accounts.credentials(login);
    if (!now || now.passwordHash !== found.passwordHash || isBlocked(now.user)) {
      await this.sessions.end(session.refreshToken);
      throw new Failure('wrong_credentials');
    }
    return this.hand(now.user, session);
  }

  async refresh(refreshToken: string): Promise<Session> {
    const session = await this.sessions.rotate(refreshToken);
    const user = session && (await this.accounts.get(session.userId));
    if (!user || isBlocked(user)) throw new Failure('unauthenticated');
    return this.hand(user, session);
  }

  /** Sets a password, ends every sign-in made with the old one, and lifts any lock-out. */
  async replacePassword(userId: string, password: string): Promise<void> {
    await this.accounts.setPasswordHash(userId, await hashPassword(password));
    await Promise.all([this.sessions.endAll(userId), this.attempts.forget('signIn', userId)]);
  }

  private hand(user: User, { sessionId, refreshToken }: OpenSession): Session {
    return { accessToken: this.tokens.issue(user, sessionId), refreshToken, user };
  }
}
