import type { FieldErrors } from '../basics/failures';

/** A clean value, or why there is none: one sentence, or one for each part at fault. */
export type Reading<T, E = string> = { ok: true; value: T } | { ok: false; error: E };

/** One input rule. The phone, the console and the server all run the same ones. */
export type Reader<T, E = string> = (input: unknown) => Reading<T, E>;

export type AnyReader<T> = Reader<T, string | FieldErrors>;

export const accept = <T>(value: T): { ok: true; value: T } => ({ ok: true, value });

export const refuse = <E>(error: E): { ok: false; error: E } => ({ ok: false, error });

export const isRecord = (input: unknown): input is Record<string, unknown> =>
  typeof input === 'object' && input !== null && !Array.isArray(input);

/** Files an error, or the errors of its parts, under a field's name. */
export function underField(field: string, error: string | FieldErrors): FieldErrors {
  if (typeof error === 'string') return { [field]: error };
  return Object.fromEntries(
    Object.entries(error).map(([part, sentence]) => [`${field}.${part}`, sentence]),
  );
}
