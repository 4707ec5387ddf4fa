/** Ends a command with one sentence that says what to do, and no stack trace. */
export class OperatorError extends Error {}
