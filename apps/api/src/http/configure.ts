import { LIMITS } from '@frp/core';
import { getConnectionToken } from '@nestjs/mongoose';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { FrameAdapter } from '../realtime/frame-adapter';
import compression from 'compression';
import { json, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Connection } from 'mongoose';
import { Settings } from '../common/settings';
import { webBuilds } from './web-builds';

export const APP_OPTIONS = { bodyParser: false, forceCloseConnections: true } as const;

const uncached: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** Everything between creating the application and letting it listen. */
export async function configure(app: NestExpressApplication): Promise<void> {
  app.set('trust proxy', app.get(Settings).proxyHops);
  app.set('etag', false);
  app.use(
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    }),
  );
  // Tokens travel in a header and never in cookies, so another origin gains nothing by calling.
  app.enableCors({ maxAge: 86_400 });
  app.use(webBuilds());
  app.use(uncached, compression({ threshold: 2048, level: 3 }));
  app.use('/api/admin/cities', json({ limit: LIMITS.outlineBodyBytes }));
  app.use(json({ limit: LIMITS.bodyBytes }));
  app.setGlobalPrefix('api');
  app.useWebSocketAdapter(new FrameAdapter(app));

  // Unique indexes hold the invariants, so nothing is served until they exist.
  const { models } = app.get<Connection>(getConnectionToken());
  await Promise.all(Object.values(models).map((model) => model.init()));
  await app.init();
}
