import { Inject, Injectable, type ExecutionContext } from '@nestjs/common';
import { ThrottlerGuard, type ThrottlerOptions } from '@nestjs/throttler';
import type { Request } from 'express';
import type { Principal } from '../common/access';
import { Settings } from '../common/settings';
import { AuthController } from './auth.controller';

/**
 * Requests allowed in ten seconds. Signed-in callers are counted by account, since a whole
 * neighbourhood can share one carrier address; the two counts by address are set for that too.
 */
const ALLOWED = { account: 300, auth: 500, open: 5000 };

function countOf(context: ExecutionContext): { kind: keyof typeof ALLOWED; caller?: string } {
  const { user, ip } = context.switchToHttp().getRequest<Request & { user?: Principal }>();
  if (user) return { kind: 'account', caller: user.id };
  return { kind: context.getClass() === AuthController ? 'auth' : 'open', caller: ip };
}

export const REQUEST_RATE: ThrottlerOptions[] = [
  {
    ttl: 10_000,
    limit: (context) => ALLOWED[countOf(context).kind],
    generateKey: (context) => Object.values(countOf(context)).join(' '),
  },
];

@Injectable()
export class RequestRateGuard extends ThrottlerGuard {
  @Inject() private readonly settings!: Settings;

  protected override shouldSkip(context: ExecutionContext): Promise<boolean> {
    return Promise.resolve(!this.settings.rateLimits || context.getType() !== 'http');
  }
}
