import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Router, type RequestHandler } from 'express';
import staticFiles from 'express-static-gzip';
import { contentSecurityPolicy } from 'helmet';
import { PACKAGE_ROOT } from '../common/settings';

const PHONE_BUILD = path.join(PACKAGE_ROOT, 'apps/mobile/dist');
const CONSOLE_BUILD = path.join(PACKAGE_ROOT, 'apps/admin/out');
const NAMED_BY_CONTENT = /[\\/](_expo|_next)[\\/]static[\\/]|\.[0-9a-f]{32}\./;

/** The build's own inline scripts, by hash. No other inline script may run. */
function inlineScripts(root: string): string[] {
  const pages = readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.html'))
    .map((file) => readFileSync(path.join(root, file), 'utf8'));
  const hashes = [...pages.join('').matchAll(/<script(?![^>]* src=)[^>]*>(.*?)<\/script>/gs)].map(
    ([, script = '']) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  );
  return [...new Set(hashes)];
}

function site(root: string, fallback: string, fallbackStatus: number): RequestHandler[] {
  const policy = contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", ...inlineScripts(root)],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // The picker hands a photo over as a blob, which the app then reads.
      connectSrc: ["'self'", 'blob:', 'data:'],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
      objectSrc: ["'none'"],
    },
  });
  const files = staticFiles(root, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (response, file) => {
        const lasting = NAMED_BY_CONTENT.test(file);
        response.setHeader('Cache-Control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
  const page: RequestHandler = (request, response, next) => {
    if (!['GET', 'HEAD'].includes(request.method) || path.extname(request.path)) return next();
    response.status(fallbackStatus).sendFile(fallback, { root });
  };
  return [policy, files as RequestHandler, page];
}

/** Serves whichever of the console and the phone app's web build have been built. */
export function webBuilds(): Router {
  const router = Router();
  router.use('/api', (_request, _response, next) => next('router'));
  if (existsSync(CONSOLE_BUILD)) {
    router.get(/^\/admin(\/[\w-]+)*$/, (request, response) =>
      response.redirect(request.url.replace(/\?|$/, '/$&')),
    );
    router.use('/admin', site(CONSOLE_BUILD, '404.html', 404));
  }
  if (existsSync(PHONE_BUILD)) router.use(site(PHONE_BUILD, 'index.html', 200));
  return router;
}
