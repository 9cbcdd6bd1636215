import {lowerFirst, partition} from 'es-toolkit';
import {FC, Fragment, useCallback, useState} from 'react';
import {Divider} from 'react-native-paper';

import {FactorRow} from 'components/activities/FactorRow';
import {FactorStatusLabel} from 'components/activities/FactorStatusLabel';
import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {Factor, sortFactors} from 'domain/activities/factors';
import {VARIABLE_DEFINITIONS} from 'domain/activities/ruleVariables';

interface FactorListProps {
  factors: Factor[];
}

/** Lists the worst factor first. The passing factors of weight 0 share one row that expands. */
export const FactorList: FC<FactorListProps> = ({factors}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const handleToggle = useCallback(() => setIsExpanded(wasExpanded => !wasExpanded), []);
  const [groupedFactors, mainFactors] = partition(sortFactors(factors), ({rule, status}) => rule.weight === 0 && status === 'pass');
  const groupedLabels = groupedFactors.map(({rule}) => lowerFirst(VARIABLE_DEFINITIONS[rule.variable].label));

  return (
    <Column>
      {mainFactors.map(factor => (
        <Fragment key={factor.rule.variable}>
          <FactorRow factor={factor} />
          <Divider />
        </Fragment>
      ))}
      {groupedFactors.length > 0 && (
        <Touchable aria-expanded={isExpanded} onPress={handleToggle}>
          <Row gap={8} paddingVertical={4}>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
            <Text variant="label" style={{flex: 1}}>{`${groupedFactors.length} more: ${groupedLabels.join(', ')}`}</Text>
            <FactorStatusLabel status="pass" />
          </Row>
        </Touchable>
      )}
      {isExpanded && groupedFactors.map(factor => <FactorRow key={factor.rule.variable} factor={factor} />)}
    </Column>
  );
};
