import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  onPress?: () => void;
  chevron?: boolean;
  /** Stands outside the pressable part, so it may be a control of its own. */
  trailing?: ReactNode;
  /** Leaves out the rule below. */
  last?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  chevron,
  trailing,
  last,
  ...rest
}: ListRowProps): ReactElement {
  const Body = rest.onPress ? Touchable : View;
  return (
    <View style={[styles.row, !last && styles.ruled]}>
      <Body {...rest} style={[styles.row, styles.body]}>
        {icon && <IconDisc name={icon} />}
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        </View>
        {chevron && <Icon name="chevron-right" colour="secondary" />}
      </Body>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderBottomWidth: 1, borderBottomColor: colours.rule },
  body: { flex: 1, gap: space.md, paddingVertical: space.md },
  words: { flex: 1 },
});
