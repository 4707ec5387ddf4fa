import { LIMITS } from '../basics/limits';
import { OptionalField } from './payload';
import { id, integer, spelledOut, text } from './readers';
import type { Reader } from './reading';

export const pageSize: Reader<number> = spelledOut(integer(1, LIMITS.pageMaxSize));
export const searchText: Reader<string> = text({ max: LIMITS.searchChars, mayBeEmpty: true });

/** A page of a list that runs newest first, where the cursor is the last id seen. */
export class PageQuery {
  @OptionalField(id) cursor?: string;
  @OptionalField(pageSize) limit?: number;
}

export class SearchPageQuery extends PageQuery {
  @OptionalField(searchText) q?: string;
}
