import type { Session } from '@frp/core';
import { LogOut } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useSignOut } from '@/lib/api/auth';
import { useDrafts } from '@/lib/editing/drafts';
import { COMMON } from '@/lib/strings/common';
import { EDITING } from '@/lib/strings/editing';

export function Account({ session }: { session: Session }): ReactNode {
  const signOut = useSignOut();
  const { drafts, discardAll } = useDrafts();
  const [asking, setAsking] = useState(false);

  const leave = (): void => {
    discardAll();
    signOut.mutate(session);
  };

  return (
    <div className="ml-auto flex min-w-0 items-center gap-3">
      <p className="min-w-0 text-right leading-tight">
        <span className="block truncate font-semibold text-strong">{session.user.name}</span>
        <span className="block truncate text-xs text-muted">{session.user.email}</span>
      </p>
      <IconButton
        icon={LogOut}
        label={COMMON.signOut}
        onClick={drafts.size > 0 ? () => setAsking(true) : leave}
      />
      {asking && (
        <Dialog
          title={EDITING.signOutTitle}
          onClose={() => setAsking(false)}
          onSubmit={leave}
          actions={
            <>
              <Button onClick={() => setAsking(false)}>{EDITING.stay}</Button>
              <Button type="submit" look="danger">
                {COMMON.signOut}
              </Button>
            </>
          }
        >
          <p>{EDITING.signOutLead}</p>
        </Dialog>
      )}
    </div>
  );
}
