import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radius, space } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** For a card on a white page. */
  bordered?: boolean;
  /** Makes the whole card one button, so put no other control in it. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, bordered, style, ...rest }: CardProps): ReactElement {
  const Box = rest.onPress ? Touchable : View;
  return (
    <Box {...rest} style={[styles.card, bordered && styles.bordered, style]}>
      {!!title && (
        <Text heading={2} variant="strong">
          {title}
        </Text>
      )}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.base,
    backgroundColor: colours.surface,
  },
  bordered: { borderWidth: 1, borderColor: colours.border },
});
