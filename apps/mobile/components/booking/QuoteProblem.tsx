import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useOnline } from '@/hooks/online';
import { failureMessage, isFailure } from '@/services/api';
import type { End } from '@/store/booking';
import { TRIP_WORDS as WORDS } from '@/strings/booking';
import { COMMON } from '@/strings/common';

interface QuoteProblemProps {
  failure: Error;
  onRetry: () => void;
  onChange: (end: End, onMap: boolean) => void;
}

/** Why there is no price, with the one thing to do about it. */
export function QuoteProblem({ failure, onRetry, onChange }: QuoteProblemProps): ReactElement {
  const online = useOnline();
  if (isFailure(failure) && !failure.transient) {
    const end = 'pickup' in failure.fields ? 'pickup' : 'dropoff';
    const onMap = failure.code === 'off_road';
    const label = onMap ? WORDS.movePin : WORDS.change[end];
    return (
      <Notice
        icon="wrong-location"
        title={WORDS.problem(failure.code, end)}
        message={failure.fields[end] ?? failure.message}
        action={{ label, onPress: () => onChange(end, onMap) }}
      />
    );
  }
  const retry = { label: COMMON.retry, onPress: onRetry };
  return online ? (
    <Notice title={WORDS.noPrice} message={failureMessage(failure)} action={retry} />
  ) : (
    <Notice
      tone="neutral"
      icon="cloud-off"
      title={WORDS.noPrice}
      message={WORDS.offlineHelp}
      action={retry}
    />
  );
}
