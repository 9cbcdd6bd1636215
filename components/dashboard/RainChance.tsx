import {FC} from 'react';

import {Text, TextProps} from 'components/text/Text';
import {formatQuantity, METRIC_UNITS} from 'domain/units';

const MIN_EMPHASIZED_PROBABILITY = 30;

export const formatRainChance = (rainProb: number | null): string => formatQuantity(rainProb, 'percent', METRIC_UNITS);

interface RainChanceProps extends Pick<TextProps, 'style'> {
  rainProb: number | null;
}

export const RainChance: FC<RainChanceProps> = ({rainProb, style}) => {
  const isEmphasized = rainProb !== null && rainProb >= MIN_EMPHASIZED_PROBABILITY;
  return (
    <Text variant="footnote" weight={isEmphasized ? 'bold' : 'regular'} color={isEmphasized ? 'primary' : 'textSecondary'} style={style}>
      {formatRainChance(rainProb)}
    </Text>
  );
};
