import { INPUT_WORDS, LIMITS, readPayload, type PayloadClass } from '@frp/core';
import { Injectable, type ArgumentMetadata, type PipeTransform } from '@nestjs/common';
import { Failure } from './failure';

function nestedBeyond(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((part) => nestedBeyond(part, levels - 1));
}

/** The payload that `input` holds, or a 422 that names each field at fault. */
export function readOrRefuse<T extends object>(type: PayloadClass<T>, input: unknown): T {
  if (nestedBeyond(input, LIMITS.nesting)) {
    const deep = Object.entries(input as object).find(([, v]) =>
      nestedBeyond(v, LIMITS.nesting - 1),
    );
    throw Failure.onField('invalid', deep?.[0] ?? 'body', INPUT_WORDS.tooDeep);
  }
  const reading = readPayload(type, input);
  if (reading.ok) return reading.value;
  throw new Failure('invalid', { fields: reading.error });
}

/** Reads every `@Body()`, `@Query()` and whole `@Param()` by its payload class. */
@Injectable()
export class PayloadPipe implements PipeTransform {
  transform(value: unknown, { type, metatype, data }: ArgumentMetadata): unknown {
    if (type === 'custom' || (type === 'param' && data !== undefined)) return value;
    if (data !== undefined || metatype === undefined || metatype === Object) {
      throw new TypeError('A body or query needs a payload class, imported as a value.');
    }
    return readOrRefuse(metatype as PayloadClass<object>, value);
  }
}
