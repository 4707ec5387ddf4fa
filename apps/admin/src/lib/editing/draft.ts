import type { Reader } from '@frp/core';

/** The flat fields of something that can be edited. */
export type Values = Record<string, string | number>;
export type Name<T> = keyof T & string;

export interface FieldRule<V> {
  label: string;
  read: Reader<V>;
  /** The value as it stands in its input. */
  typed: (value: V) => string;
  /** The value as it stands in a sentence. */
  shown: (value: V) => string;
}

export type Rules<T> = { [K in keyof T]: FieldRule<T[K]> };

export interface Draft<T = Values> {
  /** What was saved when the editing began. */
  base: T;
  /** Only the fields that were typed in. */
  typed: Partial<Record<keyof T, string>>;
}

export interface Difference {
  name: string;
  label: string;
  from?: string;
  to: string;
}

const namesOf = <T>(rules: Rules<T>): Name<T>[] => Object.keys(rules) as Name<T>[];

/** With nothing before, every field is a difference. */
export const differences = <T>(rules: Rules<T>, before: T | null, after: T): Difference[] =>
  namesOf(rules)
    .filter((name) => before?.[name] !== after[name])
    .map((name) => ({
      name,
      label: rules[name].label,
      from: before ? rules[name].shown(before[name]) : undefined,
      to: rules[name].shown(after[name]),
    }));

export interface DraftReading<T> {
  /** What a save would store. A field that cannot be read keeps its saved value here. */
  values: T;
  errors: Partial<Record<keyof T, string>>;
  /** The fields that differ from what is saved, readable or not. */
  changed: Name<T>[];
}

/** Lays the fields that the draft really changed over `saved`, which may be newer than its base. */
export function readDraft<T>(rules: Rules<T>, saved: T, draft?: Draft<T>): DraftReading<T> {
  const result: DraftReading<T> = { values: { ...saved }, errors: {}, changed: [] };
  for (const name of namesOf(rules)) {
    const typed = draft?.typed[name];
    if (typed === undefined) continue;
    const reading = rules[name].read(typed);
    if (!reading.ok) result.errors[name] = reading.error;
    else if (reading.value === saved[name] || reading.value === draft?.base[name]) continue;
    else result.values[name] = reading.value;
    result.changed.push(name);
  }
  return result;
}

/** The draft on top of `saved`, without the fields that change nothing; undefined if none is left. */
export function tidied<T>(rules: Rules<T>, saved: T, draft: Draft<T>): Draft<T> | undefined {
  const { changed } = readDraft(rules, saved, draft);
  if (changed.length === 0) return undefined;
  const typed = Object.fromEntries(changed.map((name) => [name, draft.typed[name]]));
  return { base: draft.base, typed: typed as Draft<T>['typed'] };
}
