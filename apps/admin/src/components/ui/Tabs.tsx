import { useId, type KeyboardEvent, type ReactNode } from 'react';
import { EDITING } from '@/lib/strings/editing';

export interface Tab<Id extends string> {
  id: Id;
  label: string;
  unsaved?: boolean;
}

interface TabsProps<Id extends string> {
  label: string;
  tabs: Tab<Id>[];
  current: Id;
  onChange: (id: Id) => void;
  children: ReactNode;
}

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** A segmented control over the panel that it chooses. */
export function Tabs<Id extends string>({
  label,
  tabs,
  current,
  onChange,
  children,
}: TabsProps<Id>): ReactNode {
  const base = useId();

  const moveWithArrows = (event: KeyboardEvent): void => {
    const step = STEPS[event.key];
    const target =
      step && tabs.at((tabs.findIndex(({ id }) => id === current) + step) % tabs.length);
    if (!target) return;
    onChange(target.id);
    document.getElementById(base + target.id)?.focus();
  };

  return (
    <>
      <div
        role="tablist"
        aria-label={label}
        onKeyDown={moveWithArrows}
        className="flex flex-wrap rounded-xl bg-rule/60 p-1 sm:w-fit"
      >
        {tabs.map(({ id, label: name, unsaved }) => (
          <button
            key={id}
            id={base + id}
            type="button"
            role="tab"
            aria-selected={id === current}
            tabIndex={id === current ? 0 : -1}
            onClick={() => onChange(id)}
            className="relative min-h-11 min-w-11 grow rounded-lg px-2 font-semibold hover:text-strong aria-selected:bg-surface aria-selected:text-brand-deep aria-selected:shadow-sm sm:px-6"
          >
            {name}
            {unsaved && (
              <span
                role="img"
                aria-label={EDITING.unsavedMark}
                className="absolute top-1.5 right-1.5 size-2 rounded-full bg-caution"
              />
            )}
          </button>
        ))}
      </div>
      <div role="tabpanel" aria-labelledby={base + current} className="grid grid-cols-1 gap-5">
        {children}
      </div>
    </>
  );
}
