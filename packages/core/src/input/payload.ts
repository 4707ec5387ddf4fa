import 'reflect-metadata';
import { Expose, plainToInstance, Transform, Type } from 'class-transformer';
import { ValidateBy, validateSync } from 'class-validator';
import type { FieldErrors } from '../basics/failures';
import { INPUT_WORDS } from '../wording/input';
import { accept, isRecord, refuse, underField, type AnyReader, type Reading } from './reading';

export type PayloadClass<T> = new () => T;

class Refusal {
  constructor(readonly error: string | FieldErrors) {}
}

type Fields = Record<string, unknown>;

function declare(read: (input: unknown, siblings: Fields) => unknown): PropertyDecorator {
  const decorators = [
    Expose(),
    // Or a key named "constructor" in the input would be taken for its class.
    Type(() => Object),
    Transform(({ obj, key }: { obj: Fields; key: string }) => read(obj[key], obj)),
    ValidateBy({ name: 'readable', validator: { validate: (v) => !(v instanceof Refusal) } }),
  ];
  return (target, property) => decorators.forEach((decorate) => decorate(target, property));
}

function outcome(reader: AnyReader<unknown>, input: unknown): unknown {
  const reading = reader(input);
  return reading.ok ? reading.value : new Refusal(reading.error);
}

/** Declares a payload's field: `reader` both checks it and gives the value to keep. */
export const Field = (reader: AnyReader<unknown>): PropertyDecorator =>
  declare((input) => outcome(reader, input));

/** A field that may be absent or null. */
export const OptionalField = (reader: AnyReader<unknown>): PropertyDecorator =>
  declare((input) => (input === undefined || input === null ? undefined : outcome(reader, input)));

/** A field that is required when `applies`, and dropped otherwise. */
export const FieldWhen = (
  applies: (siblings: Fields) => boolean,
  reader: AnyReader<unknown>,
): PropertyDecorator =>
  declare((input, siblings) => (applies(siblings) ? outcome(reader, input) : undefined));

/** The payload's declared fields, cleaned, or a sentence for each one at fault. */
export function readPayload<T extends object>(
  type: PayloadClass<T>,
  input: unknown,
): Reading<T, FieldErrors> {
  const payload = plainToInstance(type, isRecord(input) ? input : {}, {
    excludeExtraneousValues: true,
    exposeUnsetFields: false,
  });
  const faults = validateSync(payload);
  if (faults.length === 0) return accept(payload);
  const entries = faults.flatMap(({ property, value }) =>
    Object.entries(underField(property, (value as Refusal).error)),
  );
  return refuse(Object.fromEntries(entries));
}

/** Reads one payload inside another. */
export const nested =
  <T extends object>(type: PayloadClass<T>): AnyReader<T> =>
  (input) => {
    if (isRecord(input)) return readPayload(type, input);
    return refuse(input === undefined ? INPUT_WORDS.required : INPUT_WORDS.notObject);
  };
