import { useEffect, useState } from 'react';

/** Whether `value` has stayed the same for `ms`. It counts for itself, trusting no clock. */
export function useUnchangedFor(value: string | undefined, ms: number): boolean {
  const [settled, setSettled] = useState<{ value: string | undefined }>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ value }), ms);
    return () => {
      clearTimeout(timer);
      setSettled(undefined);
    };
  }, [value, ms]);
  return !!settled && settled.value === value;
}
