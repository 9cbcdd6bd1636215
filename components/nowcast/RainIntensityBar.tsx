import {scaleSqrt} from 'd3-scale';
import {FC} from 'react';

import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {IntensityStep, isWetStep} from 'domain/nowcast/rainOutlook';
import {formatRainRate, MIN_HEAVY_RAIN_RATE, MIN_RAIN_RATE} from 'domain/nowcast/rainRate';
import {useUnits} from 'hooks/useUnits';

const DRY_BAR_HEIGHT = 2;
const MIN_WET_BAR_HEIGHT = 7;
const MAX_BAR_HEIGHT = 28;

const wetBarScale = scaleSqrt([MIN_RAIN_RATE, MIN_HEAVY_RAIN_RATE], [MIN_WET_BAR_HEIGHT, MAX_BAR_HEIGHT]).clamp(true);

/** A step without data leaves a gap in the baseline. */
const getBarHeight = ({rainRate}: IntensityStep): number => {
  if (rainRate === null) {
    return 0;
  }
  return rainRate < MIN_RAIN_RATE ? DRY_BAR_HEIGHT : wetBarScale(rainRate);
};

interface RainIntensityBarProps {
  steps: IntensityStep[];
}

/** The rain of the next two hours. Renders nothing if none is expected. */
export const RainIntensityBar: FC<RainIntensityBarProps> = ({steps}) => {
  const units = useUnits();
  const wetSteps = steps.filter(isWetStep);

  if (wetSteps.length === 0) {
    return null;
  }
  const peakRate = Math.max(...wetSteps.flatMap(step => step.rainRate ?? []));
  const caption = `${wetSteps.some(step => step.isFromRadar) ? 'Radar' : 'Forecast'}: up to ${formatRainRate(peakRate, units)}`;
  return (
    <Column accessible role="img" aria-label={`Next two hours. ${caption}`} gap={4} paddingVertical={4}>
      <Row gap={2} align="flex-end">
        {steps.map(step => (
          <Column key={step.time} flex={1} background="primary" style={{height: getBarHeight(step), borderRadius: 2}} />
        ))}
      </Row>
      <Row gap={8} justify="space-between" align="flex-start">
        <Text variant="caption" color="textSecondary" style={{flexShrink: 0}}>
          Now
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
        <Text variant="caption" color="textSecondary" style={{flexShrink: 0}}>
          +2 h
        </Text>
      </Row>
    </Column>
  );
};
