import {compact} from 'es-toolkit';
import {FC, PropsWithChildren} from 'react';
import Svg, {Path} from 'react-native-svg';

import {Column, Row} from 'components/core/Stack';
import {BandedScale, GradientScale, SWATCH_STYLE} from 'components/map/ColorScales';
import {LAYER_DEFINITIONS} from 'components/map/layerDefinitions';
import {ScaleLabel} from 'components/map/ScaleLabel';
import {Text} from 'components/text/Text';
import {formatLegendValue, getLegendUnitLabel} from 'domain/map/layerText';
import {STRIKE_AGE_LIMITS_MINUTES} from 'domain/map/lightning';
import {Legend, LegendStop, MapLayerId} from 'domain/map/mapLayer';
import {useUnits} from 'hooks/useUnits';
import {STRIKE_OUTLINE_COLOR, STRIKE_PATH, STRIKE_STYLES} from 'theme/mapColors';

interface LegendSectionProps extends PropsWithChildren {
  title: string;
  detail?: string;
  /** The section's share of the spare width. */
  flexGrow?: number;
}

const LegendSection: FC<LegendSectionProps> = ({title, detail, flexGrow, children}) => (
  <Column accessible gap={4} style={{flexGrow, flexShrink: 1}}>
    <Text variant="caption" color="textSecondary">
      <Text variant="caption" weight="black">
        {title}
      </Text>
      {detail !== undefined && ` ${detail}`}
    </Text>
    {children}
  </Column>
);

interface TileLegendProps {
  layerId: MapLayerId;
  legend: Legend;
}

export const TileLegend: FC<TileLegendProps> = ({layerId, legend: {isContinuous, stops, snowStops, noCoverageColor}}) => {
  const units = useUnits();
  const {legendTitle, legendNote, quantity} = LAYER_DEFINITIONS[layerId];
  const Scale = isContinuous ? GradientScale : BandedScale;

  const labelStop = ({color, value}: LegendStop, index: number, allStops: LegendStop[]): {color: string; label: string} => ({
    color,
    label: formatLegendValue(value, quantity, units) + (!isContinuous && index === allStops.length - 1 ? '+' : ''),
  });

  return (
    <Row align="flex-start" wrap style={{columnGap: 12, rowGap: 4}}>
      <LegendSection
        title={legendTitle}
        detail={compact([getLegendUnitLabel(quantity, units), legendNote]).join(', ')}
        flexGrow={stops.length}>
        <Scale stops={stops.map(labelStop)} />
      </LegendSection>
      {snowStops.length > 0 && (
        <LegendSection title="Snow" flexGrow={snowStops.length}>
          <BandedScale stops={snowStops.map(labelStop)} isHatched />
        </LegendSection>
      )}
      {noCoverageColor !== null && (
        <LegendSection title="No radar">
          <Column style={[SWATCH_STYLE, {backgroundColor: noCoverageColor}]} />
        </LegendSection>
      )}
    </Row>
  );
};

export const LightningLegend: FC = () => (
  <LegendSection title={LAYER_DEFINITIONS.lightning.legendTitle} detail="by the age of the strike">
    <Row justify="space-between" wrap>
      {STRIKE_STYLES.map(({color, scale}, index) => (
        <Row key={color} gap={2}>
          <Svg width={20 * scale} height={20 * scale} viewBox="-10 -10 20 20">
            <Path d={STRIKE_PATH} fill={color} stroke={STRIKE_OUTLINE_COLOR} strokeLinejoin="round" />
          </Svg>
          <ScaleLabel>{`${STRIKE_AGE_LIMITS_MINUTES[index - 1] ?? 0}–${STRIKE_AGE_LIMITS_MINUTES[index]} min`}</ScaleLabel>
        </Row>
      ))}
    </Row>
  </LegendSection>
);
