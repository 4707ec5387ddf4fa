import { CircleAlert, CircleCheck, X } from 'lucide-react';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { sentenceFor } from '@/lib/api/failure';
import { COMMON } from '@/lib/strings/common';
import { IconButton } from './Button';

const SHOWN_MS = 6_000;

/** Tells how an action ended. Good news goes by itself; a failure stays until it is dismissed. */
type Toast = (outcome: string | Error) => void;

const ToastContext = createContext<Toast>(() => undefined);

export const useToast = (): Toast => useContext(ToastContext);

export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const [outcome, setOutcome] = useState<string | Error>();
  const failed = outcome instanceof Error;
  const Icon = failed ? CircleAlert : CircleCheck;

  useEffect(() => {
    if (typeof outcome !== 'string') return;
    const timer = setTimeout(() => setOutcome(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  return (
    <ToastContext value={setOutcome}>
      {children}
      <div
        role="status"
        className="pointer-events-none fixed inset-x-4 top-2.5 z-50 flex justify-center"
      >
        {outcome && (
          <div
            className={`pointer-events-auto flex items-center gap-3 rounded-xl pl-4 font-medium text-surface shadow-lg ${failed ? 'bg-danger' : 'bg-brand-deep'}`}
          >
            <Icon className="size-5 shrink-0" />
            <p className="py-2 wrap-anywhere">{failed ? sentenceFor(outcome) : outcome}</p>
            <IconButton
              look="bare"
              icon={X}
              label={COMMON.dismiss}
              className="text-surface hover:bg-strong/20 active:bg-strong/30"
              onClick={() => setOutcome(undefined)}
            />
          </div>
        )}
      </div>
    </ToastContext>
  );
}
