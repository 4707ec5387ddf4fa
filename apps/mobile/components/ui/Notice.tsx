import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, tones, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  /** With none, nothing is drawn. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'disabled'>;
}

export function Notice({
  message,
  title,
  tone = 'danger',
  icon = tone === 'danger' ? 'error-outline' : 'info-outline',
  action,
}: NoticeProps): ReactElement | null {
  if (!message) return null;
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.row}>
        <Icon name={icon} size={20} ink={ink} />
        <View style={styles.words}>
          {!!title && (
            <Text variant="label" style={{ color: ink }}>
              {title}
            </Text>
          )}
          <Text variant="secondary" style={{ color: ink }}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button {...action} compact variant="plain" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.base },
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
  action: { backgroundColor: colours.surface, borderRadius: radius.thumb },
});
