import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={16} ink={ink} />}
      <Text variant="caption" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.bar,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
