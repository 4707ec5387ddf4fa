import {
  RefreshPayload,
  ResetConfirmPayload,
  ResetPayload,
  SignInPayload,
  SignUpPayload,
  type ResetStarted,
  type Session,
} from '@frp/core';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { Public } from '../common/access';
import { AuthService } from './auth.service';
import { ResetsService } from './resets.service';
import { SessionsService } from './sessions.service';

@Controller('auth')
@Public()
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
    private readonly resets: ResetsService,
  ) {}

  @Post('signup')
  signUp(@Body() payload: SignUpPayload): Promise<Session> {
    return this.auth.signUp(payload);
  }

  @Post('login')
  @HttpCode(200)
  signIn(@Body() payload: SignInPayload): Promise<Session> {
    return this.auth.signIn(payload);
  }

  @Post('refresh')
  @HttpCode(200)
  refresh(@Body() { refreshToken }: RefreshPayload): Promise<Session> {
    return this.auth.refresh(refreshToken);
  }

  @Post('logout')
  @HttpCode(204)
  signOut(@Body() { refreshToken }: RefreshPayload): Promise<void> {
    return this.sessions.end(refreshToken);
  }

  @Post('reset')
  @HttpCode(200)
  requestReset(@Body() { login }: ResetPayload): Promise<ResetStarted> {
    return this.resets.request(login);
  }

  @Post('reset/confirm')
  @HttpCode(200)
  confirmReset(@Body() payload: ResetConfirmPayload): Promise<Session> {
    return this.resets.confirm(payload);
  }
}
