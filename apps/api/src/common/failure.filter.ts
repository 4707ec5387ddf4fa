import { INPUT_WORDS, type FailureCode } from '@frp/core';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Request, Response } from 'express';
import { Failure } from './failure';
import { toFailure } from './faults';

const BY_STATUS: Record<number, FailureCode> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  429: 'too_fast',
};

/** A refusal by Nest, Express or a body parser, in our own form. */
function frameworkRefusal(error: unknown, request: Request): Failure | undefined {
  if (error instanceof Failure) return undefined;
  const status =
    error instanceof HttpException ? error.getStatus() : (error as { status?: unknown }).status;
  if (typeof status !== 'number' || status < 400 || status >= 500) return undefined;
  const code = BY_STATUS[status];
  if (code) return new Failure(code);
  return request.is('json') && request.body === undefined
    ? Failure.onField('invalid', 'body', INPUT_WORDS.notJson)
    : new Failure('bad_request');
}

/** The one way out for every failure: `{code, message, fields?}`. */
@Catch()
export class FailureFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const route = (request.route as { path?: string } | undefined)?.path ?? '';
    const failure =
      frameworkRefusal(error, request) ?? toFailure(`${request.method} ${route}`, error);
    if (response.headersSent) response.destroy();
    else
      response
        .status(failure.status)
        .type('json')
        .set('Cache-Control', 'no-store')
        .json(failure.body);
  }
}
