import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { getConnectionToken, MongooseModule } from '@nestjs/mongoose';
import { ThrottlerModule } from '@nestjs/throttler';
import type { Connection } from 'mongoose';
import { AccountsModule } from '../accounts/accounts.module';
import { AccessGuard } from './access.guard';
import { AdministratorsService } from './administrators.service';
import { AttemptsService } from './attempts.service';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { BearerStrategy } from './bearer.strategy';
import { Mailer } from './mailer';
import { REQUEST_RATE, RequestRateGuard } from './request-rate.guard';
import { ResetsController } from './resets.controller';
import { ResetsService } from './resets.service';
import { AttemptsRecord, AttemptsSchema } from './schemas/attempts.schema';
import { ResetRecord, ResetSchema } from './schemas/reset.schema';
import { SessionRecord, SessionSchema } from './schemas/session.schema';
import { Secret } from './secret';
import { SessionsService } from './sessions.service';
import { TokensService } from './tokens.service';

@Module({
  imports: [
    AccountsModule,
    ThrottlerModule.forRoot(REQUEST_RATE),
    MongooseModule.forFeature([
      { name: SessionRecord.name, schema: SessionSchema },
      { name: AttemptsRecord.name, schema: AttemptsSchema },
      { name: ResetRecord.name, schema: ResetSchema },
    ]),
  ],
  controllers: [AuthController, ResetsController],
  providers: [
    {
      provide: Secret,
      inject: [getConnectionToken()],
      useFactory: (connection: Connection) => Secret.load(connection),
    },
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: RequestRateGuard },
    AdministratorsService,
    AttemptsService,
    AuthService,
    BearerStrategy,
    Mailer,
    ResetsService,
    SessionsService,
    TokensService,
  ],
  exports: [ResetsService, TokensService],
})
export class AuthModule {}
