import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import type { Draft } from './draft';

interface Drafts {
  drafts: ReadonlyMap<string, Draft>;
  changeDraft: (key: string, change: (draft?: Draft) => Draft | undefined) => void;
  discardAll: () => void;
}

const DraftsContext = createContext<Drafts | null>(null);

export const useDrafts = (): Drafts => useContext(DraftsContext) as Drafts;

/** Asks before the tab is closed or reloaded, for as long as `unsaved` holds. */
function useLeaveWarning(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
}

/** Holds unsaved edits above the pages, so they outlive a change of page and a lapsed sign-in. */
export function DraftsProvider({ children }: { children: ReactNode }): ReactNode {
  const [drafts, setDrafts] = useState<Drafts['drafts']>(new Map());
  useLeaveWarning(drafts.size > 0);

  const value = useMemo<Drafts>(
    () => ({
      drafts,
      changeDraft: (key, change) =>
        setDrafts((before) => {
          const after = new Map(before);
          const draft = change(before.get(key));
          if (draft) after.set(key, draft);
          else after.delete(key);
          return after;
        }),
      discardAll: () => setDrafts(new Map()),
    }),
    [drafts],
  );
  return <DraftsContext value={value}>{children}</DraftsContext>;
}
