import type { ReactElement } from 'react';
import { Card, Notice, SwitchRow } from '@/components/ui';
import { useSetOnline } from '@/hooks/driver';
import { failureMessage } from '@/services/api';
import { DRIVER_WORDS as WORDS, LOCATION_PROBLEMS } from '@/strings/driver';

export function OnlineSwitch({ online }: { online: boolean }): ReactElement {
  const { mutate, isPending, error, data: problem } = useSetOnline();
  const caption = online ? WORDS.onlineCaption : WORDS.offlineCaption;
  return (
    <Card bordered>
      <SwitchRow
        label={WORDS.online}
        caption={isPending ? WORDS.switching : caption}
        value={online}
        disabled={isPending}
        onChange={(wanted) => mutate(wanted)}
      />
      <Notice message={error ? failureMessage(error) : problem && LOCATION_PROBLEMS[problem]} />
    </Card>
  );
}
