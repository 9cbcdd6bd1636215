import {FC} from 'react';

import {VARIABLE_ICONS} from 'components/activities/activityIcons';
import {FactorStatusLabel} from 'components/activities/FactorStatusLabel';
import {RuleBar} from 'components/activities/RuleBar';
import {Tag} from 'components/content/Tag';
import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {Factor} from 'domain/activities/factors';
import {describeFactorStatus, formatValueRange} from 'domain/activities/factorText';
import {ValueRange} from 'domain/activities/noWindowCause';
import {VARIABLE_DEFINITIONS} from 'domain/activities/ruleVariables';
import {useUnits} from 'hooks/useUnits';

interface FactorRowProps {
  factor: Factor;
  /** Shown instead of the factor's worst value. */
  valueRange?: ValueRange;
}

export const FactorRow: FC<FactorRowProps> = ({factor, valueRange}) => {
  const units = useUnits();
  const {rule, value, status, isFromNowcast} = factor;
  const shownRange = valueRange ?? (value === null ? undefined : {min: value, max: value});

  return (
    <Column gap={2} paddingVertical={8}>
      <Row accessible aria-label={describeFactorStatus(factor, units)} justify="space-between" wrap style={{columnGap: 8}}>
        <Row gap={8} style={{flexShrink: 1}}>
          <Icon name={VARIABLE_ICONS[rule.variable]} size={20} color="textSecondary" />
          <Text>{VARIABLE_DEFINITIONS[rule.variable].label}</Text>
          {isFromNowcast && <Tag label="Radar" />}
        </Row>
        <Row gap={12} style={{marginLeft: 'auto'}}>
          {shownRange && <Text weight="black">{formatValueRange(rule.variable, shownRange, units)}</Text>}
          <FactorStatusLabel status={status} />
        </Row>
      </Row>
      {shownRange && <RuleBar rule={rule} valueRange={shownRange} />}
    </Column>
  );
};
