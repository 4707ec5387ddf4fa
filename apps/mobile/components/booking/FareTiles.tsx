import { formatMoney, type QuoteOption } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceTiles, Text } from '@/components/ui';
import type { Quoting } from '@/hooks/quotes';
import { TRIP_WORDS as WORDS } from '@/strings/booking';
import { colours, radius, space, type Colour } from '@/theme';
import { Art, type ArtName } from './Art';

export interface FareChoice<Value extends string> {
  value: Value;
  label: string;
  art: ArtName;
  facts: string;
  /** Undefined until there is a price, and for a choice that the city does not offer. */
  option: QuoteOption | undefined;
}

interface FareTilesProps<Value extends string> {
  label: string;
  choices: FareChoice<Value>[];
  value: Value;
  quoting: Quoting;
  onChange: (value: Value) => void;
}

interface FaceProps {
  choice: FareChoice<string>;
  availability: string | undefined;
  loading: boolean;
  ink: Colour;
  chosen: boolean;
}

/** Every line keeps its room with or without a price, so nothing jumps when one arrives. */
function Face({ choice, availability, loading, ink, chosen }: FaceProps): ReactElement {
  const { art, label, facts, option } = choice;
  const quiet = chosen ? ink : 'secondary';
  const bone = loading && [styles.bone, chosen && styles.boneOnGreen];
  return (
    <View>
      <View style={styles.top}>
        <Art name={art} height={36} />
        <View>
          <Text variant="section" colour={ink} style={styles.fare}>
            {option ? formatMoney(option.totalCentavos) : '\u00a0'}
          </Text>
          {bone && <View style={[bone, styles.fareBone]} />}
        </View>
      </View>
      <Text variant="strong" colour={ink}>
        {label}
      </Text>
      <Text variant="caption" colour={quiet}>
        {facts}
      </Text>
      <View>
        <Text variant="caption" colour={quiet}>
          {availability ?? '\u00a0'}
        </Text>
        {bone && <View style={[bone, styles.lineBone]} />}
      </View>
    </View>
  );
}

/** Two priced choices side by side: the vehicles of a ride, or the sizes of a parcel. */
export function FareTiles<Value extends string>({
  choices,
  quoting: { quote, loading },
  ...group
}: FareTilesProps<Value>): ReactElement {
  const tiles = choices.map((choice) => {
    const { value, label, facts, option } = choice;
    const fare = option && formatMoney(option.totalCentavos);
    const availability = option ? WORDS.pickupIn(option.pickupEtaS) : quote && WORDS.notOffered;
    return {
      value,
      label,
      disabled: !!quote && !option,
      'aria-label': [label, fare, facts, availability].filter(Boolean).join(', '),
      content: (ink: Colour, chosen: boolean) => (
        <Face {...{ choice, availability, loading, ink, chosen }} />
      ),
    };
  });
  return <ChoiceTiles {...group} options={tiles} />;
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: space.xs,
  },
  fare: { minWidth: 48, textAlign: 'right' },
  bone: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    borderRadius: radius.thumb,
    backgroundColor: colours.border,
  },
  boneOnGreen: { opacity: 0.3 },
  fareBone: { left: 0, right: 0 },
  lineBone: { left: 0, width: '70%' },
});
