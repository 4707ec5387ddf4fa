import {
  FAILURE_STATUS,
  FAILURE_WORDS,
  type FailureBody,
  type FailureCode,
  type FieldErrors,
} from '@frp/core';

/** A refusal that the caller is meant to read. */
export class Failure extends Error {
  readonly fields?: FieldErrors;

  constructor(
    readonly code: FailureCode,
    { message = FAILURE_WORDS[code], fields }: { message?: string; fields?: FieldErrors } = {},
  ) {
    super(message);
    this.fields = fields;
  }

  static onField(code: FailureCode, field: string, message = FAILURE_WORDS[code]): Failure {
    return new Failure(code, { message, fields: { [field]: message } });
  }

  get status(): number {
    return FAILURE_STATUS[this.code];
  }

  get body(): FailureBody {
    return { code: this.code, message: this.message, ...(this.fields && { fields: this.fields }) };
  }
}
