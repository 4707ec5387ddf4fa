import { FAILURE_WORDS, type FailureBody, type FailureCode } from '@frp/core';
import { isAxiosError } from 'axios';
import { COMMON } from '../strings/common';

const bodyOf = (error: unknown): Partial<FailureBody> | undefined =>
  isAxiosError<Partial<FailureBody>>(error) ? error.response?.data : undefined;

export const codeOf = (error: unknown): FailureCode | undefined => bodyOf(error)?.code;

/** True when the server read the request and said no, so that repeating it cannot help. */
export const isRefusal = (error: unknown): boolean =>
  isAxiosError(error) && error.response !== undefined && error.response.status < 500;

/** A failure that the console finds itself, with a message meant for the administrator. */
export class ConsoleFailure extends Error {}

export function sentenceFor(error: unknown): string {
  if (error instanceof ConsoleFailure) return error.message;
  if (isAxiosError(error) && !error.response) return COMMON.unreachable;
  const { fields = {}, message = FAILURE_WORDS.internal } = bodyOf(error) ?? {};
  return Object.values(fields).join(' ') || message;
}
