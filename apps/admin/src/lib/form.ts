import type { Reader } from '@frp/core';

/** One of the shared input rules, as React Hook Form takes it. */
export const ruledBy = <T>(reader: Reader<T>): { validate: (typed: unknown) => true | string } => ({
  validate: (typed) => {
    const reading = reader(typed);
    return reading.ok || reading.error;
  },
});
