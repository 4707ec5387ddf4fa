import type { ReactElement } from 'react';
import { EmptyState, type EmptyStateProps } from '@/components/ui';
import { APPROVAL_WORDS } from '@/strings/approval';

interface PendingApprovalProps extends Pick<EmptyStateProps, 'action'> {
  role: 'driver' | 'restaurant';
}

export function PendingApproval({ role, action }: PendingApprovalProps): ReactElement {
  return (
    <EmptyState
      icon="hourglass-top"
      title={APPROVAL_WORDS.title}
      message={APPROVAL_WORDS[role]}
      action={action}
    />
  );
}
