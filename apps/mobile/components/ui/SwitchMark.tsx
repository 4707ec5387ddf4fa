import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { colours } from '@/theme';

export function SwitchMark({ on }: { on: boolean }): ReactElement {
  return (
    <Switch
      value={on}
      thumbColor={colours.surface}
      trackColor={{ true: colours.primary, false: colours.outline }}
      ios_backgroundColor={colours.outline}
    />
  );
}
