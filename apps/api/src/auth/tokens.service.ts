import { LIMITS, type Role, type User } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import type { Principal } from '../common/access';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { Secret } from './secret';
import { SessionsService } from './sessions.service';

export interface Claims {
  sub: string;
  role: Role;
  sid: string;
  exp: number;
}

/** Expiry is checked in `admit`, by the injected clock. */
export const VERIFY = { algorithms: ['HS256' as const], ignoreExpiration: true };

/** Access tokens. Checking one needs no database read of its own. */
@Injectable()
export class TokensService {
  private readonly jwt: JwtService;

  constructor(
    secret: Secret,
    private readonly sessions: SessionsService,
    private readonly clock: Clock,
  ) {
    this.jwt = new JwtService({ secret: secret.key });
  }

  issue({ id, role }: Pick<User, 'id' | 'role'>, sessionId: string): string {
    const exp = Math.floor(this.clock.after(LIMITS.accessTokenS).getTime() / 1000);
    return this.jwt.sign({ sub: id, role, sid: sessionId, exp } satisfies Claims);
  }

  async verify(token: string): Promise<Principal> {
    const claims = await this.jwt.verifyAsync<Claims>(token, VERIFY).catch(() => {
      throw new Failure('unauthenticated');
    });
    return this.admit(claims);
  }

  /** The caller that correctly signed claims stand for, if they still hold. */
  async admit({ sub, role, sid, exp }: Claims): Promise<Principal> {
    const principal = { id: sub, role, sessionId: sid, expiresAt: new Date(exp * 1000) };
    if (principal.expiresAt <= this.clock.now() || (await this.revoked(principal))) {
      throw new Failure('unauthenticated');
    }
    return principal;
  }

  revoked({ sessionId }: Principal): Promise<boolean> {
    return this.sessions.hasEnded(sessionId);
  }
}
