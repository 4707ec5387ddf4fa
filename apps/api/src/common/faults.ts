import { Logger } from '@nestjs/common';
import { mongo } from 'mongoose';
import { Failure } from './failure';

const logger = new Logger('Fault');

const OUT_OF_REACH =
  /^Mongo\w*(Network|Selection|PoolC|Topology|NotConnected|ClientClosed|Timeout|WriteConcern)|^PoolCleared/;

/** Server codes for a primary that is stepping down, shutting down or not yet elected. */
const FAILOVER_CODES = new Set<unknown>([
  6, 7, 89, 91, 189, 262, 9001, 10107, 11600, 11602, 13435, 13436,
]);

export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof mongo.MongoBulkWriteError && error.errorResponse instanceof Error)
    return isDatabaseOutage(error.errorResponse);
  if (error instanceof mongo.MongoError && FAILOVER_CODES.has(error.code)) return true;
  return error instanceof Error && OUT_OF_REACH.test(error.name);
}

export const isDuplicateKey = (error: unknown): error is mongo.MongoServerError =>
  error instanceof mongo.MongoServerError && error.code === 11000;

/** The fields of the unique index that refused a write; none for any other error. */
export const duplicateFields = (error: unknown): string[] =>
  isDuplicateKey(error) ? Object.keys((error.keyPattern as object | undefined) ?? {}) : [];

/** Logs where a fault arose. Database messages quote stored values, so they are left out. */
export function logFault(doing: string, error: unknown): void {
  if (!(error instanceof Error)) return logger.error(`${doing}: ${String(error)}`);
  const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  const quotesData = /^(Mongo|Cast|Validation|BSON)/.test(error.name);
  const detail = quotesData ? String((error as mongo.MongoError).code ?? '') : error.message;
  logger.error(`${doing}: ${error.name} ${detail}`, frames.join('\n'));
}

/** What to tell a caller about any error. Unexpected ones are logged, and told as a bare 500. */
export function toFailure(doing: string, error: unknown): Failure {
  if (error instanceof Failure) return error;
  if (isDatabaseOutage(error)) return new Failure('unavailable');
  logFault(doing, error);
  return new Failure('internal');
}
