import { useEffect, useState } from 'react';
import {
  differences,
  readDraft,
  tidied,
  type Difference,
  type Draft,
  type DraftReading,
  type Name,
  type Rules,
  type Values,
} from './draft';
import { useDrafts } from './drafts';

export interface Edit<T> extends DraftReading<T> {
  rules: Rules<T>;
  saved: T;
  /** What someone else has saved since the editing began. Saving waits until this is empty. */
  conflict: Difference[];
  text: (name: Name<T>) => string;
  /** Held back while the field is being typed in, since half an amount is often not one. */
  shownError: (name: Name<T>) => string | undefined;
  type: (name: Name<T>, text: string) => void;
  leaveField: () => void;
  keepOnTop: () => void;
  discard: () => void;
}

/** An edit of `saved`, which follows the server, kept under `key` until it is saved or discarded. */
export function useEdit<T extends Values>(key: string, rules: Rules<T>, saved: T): Edit<T> {
  const { drafts, changeDraft } = useDrafts();
  const [typing, setTyping] = useState<{ name: Name<T>; text: string }>();
  const draft = drafts.get(key) as Draft<T> | undefined;
  const reading = readDraft(rules, saved, draft);
  const edited = draft !== undefined && reading.changed.length > 0;

  // The server now holds just what was typed: this edit was saved, even if its reply was lost.
  useEffect(() => {
    if (draft && !edited) changeDraft(key, () => undefined);
  }, [draft, edited, key, changeDraft]);

  return {
    ...reading,
    rules,
    saved,
    conflict: edited ? differences(rules, draft.base, saved) : [],
    text: (name) =>
      typing?.name === name ? typing.text : (draft?.typed[name] ?? rules[name].typed(saved[name])),
    shownError: (name) => (typing?.name === name ? undefined : reading.errors[name]),
    type: (name, text) => {
      setTyping({ name, text });
      changeDraft(key, (before) => {
        const { base, typed } = (before ?? { base: saved, typed: {} }) as Draft<T>;
        return tidied(rules, saved, { base, typed: { ...typed, [name]: text } });
      });
    },
    leaveField: () => setTyping(undefined),
    keepOnTop: () => changeDraft(key, (before) => before && { ...before, base: saved }),
    discard: () => {
      setTyping(undefined);
      changeDraft(key, () => undefined);
    },
  };
}
