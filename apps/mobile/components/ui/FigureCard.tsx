import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colours, space } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

interface FigureCardProps {
  label: string;
  figure: string;
  caption?: string;
  style?: StyleProp<ViewStyle>;
}

export function FigureCard({ label, figure, caption, style }: FigureCardProps): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      <Text variant="secondary">{label}</Text>
      <Text variant="hero" colour="primary" maxFontSizeMultiplier={1} style={styles.figure}>
        {figure}
      </Text>
      {!!caption && <Text variant="secondary">{caption}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, backgroundColor: colours.page },
  // Already twice the size of body text; any larger and an amount breaks in two.
  figure: { fontSize: 32, lineHeight: 40 },
});
