import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { EventEmitterModule } from '@nestjs/event-emitter';
import { Clock } from './clock';
import { FailureFilter } from './failure.filter';
import { PayloadPipe } from './payload.pipe';
import { Settings } from './settings';
import { Sweeper } from './sweeper';

@Module({})
export class CommonModule {
  static with(settings: Settings): DynamicModule {
    return {
      module: CommonModule,
      global: true,
      imports: [EventEmitterModule.forRoot()],
      providers: [
        { provide: Settings, useValue: settings },
        { provide: APP_PIPE, useClass: PayloadPipe },
        { provide: APP_FILTER, useClass: FailureFilter },
        Clock,
        Sweeper,
      ],
      exports: [Settings, Clock, Sweeper],
    };
  }
}
