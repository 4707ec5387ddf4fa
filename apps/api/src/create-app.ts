import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module';
import type { Settings } from './common/settings';
import { checkDatabase } from './database/stored-format';
import { APP_OPTIONS, configure } from './http/configure';

export async function createApp(
  settings: Settings,
  databaseUri: string,
): Promise<NestExpressApplication> {
  await checkDatabase(databaseUri);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.on(settings, databaseUri),
    {
      ...APP_OPTIONS,
      logger: ['error', 'warn'],
      abortOnError: false,
    },
  );
  await configure(app);
  return app;
}
