import {scaleLinear} from 'd3-scale';
import {clamp} from 'es-toolkit';
import {FC} from 'react';
import {View, ViewStyle} from 'react-native';

import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {formatIdealRange, formatLimit} from 'domain/activities/factorText';
import {ValueRange} from 'domain/activities/noWindowCause';
import {isLimitUnreachable, Rule} from 'domain/activities/rule';
import {VARIABLE_DEFINITIONS, VariableScale} from 'domain/activities/ruleVariables';
import {useTheme} from 'hooks/useTheme';
import {useUnits} from 'hooks/useUnits';
import {TOLERATED_RANGE_COLOR} from 'theme/scoreColors';

const BAR_HEIGHT = 20;
const TRACK_CENTER = 13;
/** How far a limit is from its end of the bar, in percent. The label below it is aligned with that end. */
const LIMIT_INSET = 12;

const MARKER_STYLE: ViewStyle = {
  position: 'absolute',
  marginLeft: -6,
  borderWidth: 6,
  borderTopWidth: 9,
  borderBottomWidth: 0,
  borderColor: 'transparent',
};

const getSegmentStyle = (startPercent: number, endPercent: number, height: number, backgroundColor: string): ViewStyle => ({
  position: 'absolute',
  left: `${startPercent}%`,
  width: `${endPercent - startPercent}%`,
  minWidth: 2,
  top: TRACK_CENTER - height / 2,
  height,
  borderRadius: height / 2,
  backgroundColor,
});

const createPercentScale = (
  limitMin: number | null,
  limitMax: number | null,
  {idealMin}: Rule,
  scale: VariableScale,
): ((value: number) => number) => {
  const openEndValue = idealMin === null ? scale.max : Math.max(2 * idealMin, 1);
  const getPercent = scaleLinear(
    [limitMin ?? scale.min, limitMax ?? openEndValue],
    [limitMin === null ? 0 : LIMIT_INSET, limitMax === null ? 100 : 100 - LIMIT_INSET],
  );
  return value => clamp(getPercent(value), 0, 100);
};

interface RuleBarProps {
  rule: Rule;
  /** Marked above the bar. */
  valueRange?: ValueRange;
}

/** Draws a rule's ideal range and limits. Renders nothing for a variable without a scale. */
export const RuleBar: FC<RuleBarProps> = ({rule, valueRange}) => {
  const {colors} = useTheme();
  const units = useUnits();
  const {variable, idealMin, idealMax, limitMin} = rule;
  const {scale} = VARIABLE_DEFINITIONS[variable];
  if (scale === undefined) {
    return null;
  }
  const limitMax = rule.limitMax === null || isLimitUnreachable(variable, rule.limitMax) ? null : rule.limitMax;
  const getPercent = createPercentScale(limitMin, limitMax, rule, scale);
  const getRangeStyle = (min: number | null, max: number | null, height: number, color: string): ViewStyle =>
    getSegmentStyle(min === null ? 0 : getPercent(min), max === null ? 100 : getPercent(max), height, color);

  return (
    <Column>
      <View style={{height: BAR_HEIGHT, marginHorizontal: 2}}>
        <View style={getRangeStyle(null, null, 4, colors.divider)} />
        <View style={getRangeStyle(limitMin, limitMax, 6, TOLERATED_RANGE_COLOR)} />
        <View style={getRangeStyle(idealMin, idealMax, 9, colors.statusPass)} />
        {[limitMin, limitMax].map(
          (limit, index) => limit !== null && <View key={index} style={getRangeStyle(limit, limit, 13, colors.textSecondary)} />,
        )}
        {valueRange && (
          <>
            <View style={[getRangeStyle(valueRange.min, valueRange.max, 2, colors.text), {top: 0}]} />
            <View style={[MARKER_STYLE, {left: `${getPercent(valueRange.min)}%`, borderTopColor: colors.text}]} />
            <View style={[MARKER_STYLE, {left: `${getPercent(valueRange.max)}%`, borderTopColor: colors.text}]} />
          </>
        )}
      </View>
      <Row justify="space-between" align="flex-start" gap={8}>
        {limitMin !== null && (
          <Text variant="caption" color="textSecondary">
            {formatLimit(variable, limitMin, units)}
          </Text>
        )}
        <Text variant="caption" weight="bold" color="statusPass">
          {`Ideal ${formatIdealRange(rule, units)}`}
        </Text>
        {rule.limitMax !== null && (
          <Text variant="caption" color="textSecondary" align="right">
            {formatLimit(variable, rule.limitMax, units)}
          </Text>
        )}
      </Row>
    </Column>
  );
};
