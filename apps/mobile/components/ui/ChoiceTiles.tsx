import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, textRoom, type Colour } from '@/theme';
import type { Choice, ChoiceProps } from './choice';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tile<Value extends string> extends Choice<Value> {
  icon?: IconName;
  caption?: string;
  disabled?: boolean;
  'aria-label'?: string;
  /** Draws the tile's inside in place of icon, label and caption, in the ink that suits its fill. */
  content?: (ink: Colour, chosen: boolean) => ReactNode;
}

interface ChoiceTilesProps<Value extends string> extends ChoiceProps<Value, Tile<Value>> {
  showLabel?: boolean;
  error?: string;
}

/** With less room than this, which large text brings about, the tiles stack. */
const NARROWEST_ROW = 230;

export function ChoiceTiles<Value extends string>({
  label,
  showLabel,
  options,
  value,
  onChange,
  error,
}: ChoiceTilesProps<Value>): ReactElement {
  const flexBasis = textRoom(NARROWEST_ROW / options.length);
  return (
    <View style={styles.field}>
      {showLabel && <Text variant="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((tile) => {
          const chosen = tile.value === value;
          const ink = chosen ? 'onPrimary' : 'strong';
          return (
            <Touchable
              key={tile.value}
              role="radio"
              aria-checked={chosen}
              aria-label={tile['aria-label']}
              disabled={tile.disabled}
              onPress={() => onChange(tile.value)}
              style={[
                styles.tile,
                { flexBasis },
                chosen && styles.chosen,
                tile.disabled && styles.disabled,
              ]}
            >
              {tile.content?.(ink, chosen) ?? <TileFace tile={tile} chosen={chosen} />}
            </Touchable>
          );
        })}
      </View>
      {!!error && <FieldError message={error} />}
    </View>
  );
}

function TileFace({ tile, chosen }: { tile: Tile<string>; chosen: boolean }): ReactElement {
  const colour = chosen ? 'onPrimary' : undefined;
  return (
    <View style={styles.face}>
      {tile.icon && <Icon name={tile.icon} colour={colour ?? 'primary'} />}
      <Text variant="label" colour={colour} centred>
        {tile.label}
      </Text>
      {!!tile.caption && (
        <Text variant="caption" colour={colour} centred>
          {tile.caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.md,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radius.base,
    backgroundColor: colours.page,
  },
  chosen: { borderColor: colours.primary, backgroundColor: colours.primary },
  disabled: { opacity: 0.5 },
  face: { alignItems: 'center', gap: space.xs, marginHorizontal: -space.sm },
});
