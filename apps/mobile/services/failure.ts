import { FAILURE_STATUS, FAILURE_WORDS, isRecord } from '@frp/core';
import type { FailureBody, FailureCode, FieldErrors } from '@frp/core';
import { AxiosError } from 'axios';
import { COMMON } from '@/strings/common';

export type ApiFailureCode = FailureCode | 'offline' | 'timeout';

/** A request that failed. Its message is a sentence fit to show. */
export class ApiFailure extends Error {
  constructor(
    readonly code: ApiFailureCode,
    message: string,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
  }

  /** True when the server gave no verdict, so the same request may yet succeed. */
  get transient(): boolean {
    const { code } = this;
    if (code === 'offline' || code === 'timeout') return true;
    return code === 'too_fast' || FAILURE_STATUS[code] >= 500;
  }
}

const isFailureBody = (body: unknown): body is FailureBody =>
  isRecord(body) && typeof body.code === 'string' && typeof body.message === 'string';

export function toApiFailure({ response, code }: AxiosError): ApiFailure {
  if (!response) {
    const cause = code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline';
    return new ApiFailure(cause, COMMON[cause]);
  }
  const body = response.data;
  if (isFailureBody(body)) return new ApiFailure(body.code, body.message, body.fields);
  // A proxy or a Wi-Fi sign-in page answered in the server's place.
  const cause = response.status === FAILURE_STATUS.too_large ? 'too_large' : 'unavailable';
  return new ApiFailure(cause, FAILURE_WORDS[cause]);
}

/** With no codes, whether it is any failed request. */
export const isFailure = (error: unknown, ...codes: ApiFailureCode[]): error is ApiFailure =>
  error instanceof ApiFailure && (codes.length === 0 || codes.includes(error.code));

export const failureMessage = (error: unknown): string =>
  isFailure(error) ? error.message : COMMON.unexpected;
