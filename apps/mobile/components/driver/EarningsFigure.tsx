import { formatMoney } from '@frp/core';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { FigureCard } from '@/components/ui';
import { useEarnings } from '@/hooks/driver';
import { EARNINGS_WORDS as WORDS } from '@/strings/driver';

interface EarningsFigureProps {
  period: 'today' | 'total';
  style?: StyleProp<ViewStyle>;
}

export function EarningsFigure({ period, style }: EarningsFigureProps): ReactElement {
  const sum = useEarnings().data?.pages[0]?.[period];
  return (
    <FigureCard
      label={WORDS[period]}
      figure={sum ? formatMoney(sum.centavos) : WORDS.unknown}
      caption={sum ? WORDS.jobs(sum.jobs) : WORDS.unknown}
      style={style}
    />
  );
}
