import { id } from '@frp/core';
import { Injectable, type PipeTransform } from '@nestjs/common';
import { Failure } from './failure';

/** A path that holds a malformed id names nothing. */
@Injectable()
export class IdPipe implements PipeTransform<unknown, string> {
  transform(value: unknown): string {
    const reading = id(value);
    if (!reading.ok) throw new Failure('not_found');
    return reading.value;
  }
}
