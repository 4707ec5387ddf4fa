import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radius, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Given, the chip is one of a radio group; left out, it is a button. */
  chosen?: boolean;
  'aria-label'?: string;
}

export function Chip({ label, icon, chosen, ...rest }: ChipProps): ReactElement {
  return (
    <Touchable
      {...rest}
      {...(chosen !== undefined && { role: 'radio', 'aria-checked': chosen })}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={18} colour={chosen ? 'onPrimary' : 'primary'} />}
      <Text variant="label" colour={chosen ? 'onPrimary' : 'body'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.full,
    backgroundColor: colours.page,
  },
  chosen: { backgroundColor: colours.primary },
  label: { flexShrink: 1 },
});
