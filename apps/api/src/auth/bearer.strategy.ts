import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import type { Principal } from '../common/access';
import { Secret } from './secret';
import { TokensService, VERIFY, type Claims } from './tokens.service';

@Injectable()
export class BearerStrategy extends PassportStrategy(Strategy) {
  constructor(
    secret: Secret,
    private readonly tokens: TokensService,
  ) {
    super({
      ...VERIFY,
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // Its types omit KeyObject, but anything else is parsed into one on every request.
      secretOrKey: secret.key as unknown as Buffer,
    });
  }

  validate(claims: Claims): Promise<Principal> {
    return this.tokens.admit(claims);
  }
}
