import {range, takeRight, xor} from 'es-toolkit';
import {FC, useCallback, useState} from 'react';

import {AgreementLabel} from 'components/activities/AgreementLabel';
import {ComparisonRow, ComparisonTable} from 'components/activities/compare/ComparisonTable';
import {ScoreBars} from 'components/activities/compare/ScoreBars';
import {DayChips} from 'components/activities/DayChips';
import {FactorStatusLabel} from 'components/activities/FactorStatusLabel';
import {PlanViewProps} from 'components/activities/PlanViewProps';
import {ScoreBadge} from 'components/activities/ScoreBadge';
import {SelectionTarget} from 'components/activities/SelectionTarget';
import {Panel} from 'components/content/Panel';
import {StatusMessage} from 'components/content/StatusMessage';
import {Column, Row} from 'components/core/Stack';
import {WeatherIcon} from 'components/forecast/WeatherIcon';
import {Text} from 'components/text/Text';
import {compareDays, ComparedDay, DayComparison, MAX_COMPARED_DAY_COUNT} from 'domain/activities/dayComparison';
import {Factor} from 'domain/activities/factors';
import {describeFactorStatus, formatVariableValue} from 'domain/activities/factorText';
import {PlanDay} from 'domain/activities/plan';
import {computeProviderAgreement} from 'domain/activities/providerAgreement';
import {VARIABLE_DEFINITIONS} from 'domain/activities/ruleVariables';
import {formatPlanDay, formatShortPlanDay} from 'domain/activities/windowText';
import {MISSING_VALUE_TEXT} from 'domain/units';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useUnits} from 'hooks/useUnits';

const DayHeading: FC<PlanViewProps & ComparedDay> = ({plan, day, window, onSelect}) => {
  const {forecast, location} = plan.inputs;
  const {formatTimeRange} = useTimeFormatter(location.timezone);

  return (
    <SelectionTarget kind="day" start={day.start} onSelect={onSelect}>
      <Column align="center" gap={4}>
        <Row gap={2} justify="center" wrap>
          <WeatherIcon weatherCode={forecast.daily.find(({date}) => date === day.date)?.weatherCode ?? null} size={20} />
          <Text variant="footnote" weight="black">
            {formatShortPlanDay(day.date, plan)}
          </Text>
        </Row>
        <ScoreBadge score={window?.score ?? null} size="large" />
        <Text variant="caption" weight="bold" align="center">
          {window ? formatTimeRange(window) : `No window${day.windows.length > 0 ? ' left' : ''}`}
        </Text>
      </Column>
    </SelectionTarget>
  );
};

const FactorCell: FC<{factor: Factor; dayText: string}> = ({factor, dayText}) => {
  const units = useUnits();
  return (
    <Column accessible aria-label={`${dayText}: ${describeFactorStatus(factor, units)}`} align="center">
      <Text variant="label" weight="black" align="center">
        {formatVariableValue(factor.rule.variable, factor.value, units)}
      </Text>
      <FactorStatusLabel status={factor.status} />
    </Column>
  );
};

const createRows = ({comparedDays, rules}: DayComparison, viewProps: PlanViewProps): ComparisonRow[] => {
  const {plan, alternatives} = viewProps;
  const factorRows = rules.map(rule => ({
    label: VARIABLE_DEFINITIONS[rule.variable].label,
    cells: comparedDays.flatMap(({day, factors}) =>
      factors
        .filter(factor => factor.rule === rule)
        .map(factor => <FactorCell key={day.date} factor={factor} dayText={formatPlanDay(day.date, plan)} />),
    ),
  }));
  const agreementCells = comparedDays.map(({day, window}) => {
    const agreement = window && computeProviderAgreement(window, alternatives);
    return agreement ? <AgreementLabel key={day.date} agreement={agreement} isCompact /> : <Text key={day.date}>{MISSING_VALUE_TEXT}</Text>;
  });
  return [
    {label: 'Window', cells: comparedDays.map(comparedDay => <DayHeading key={comparedDay.day.date} {...viewProps} {...comparedDay} />)},
    {label: 'By hour', cells: comparedDays.map(({day}) => <ScoreBars key={day.date} day={day} inputs={plan.inputs} />)},
    ...factorRows,
    ...(alternatives.length > 0 ? [{label: 'Forecasts agree', cells: agreementCells}] : []),
  ];
};

const ComparisonPanel: FC<PlanViewProps & {days: PlanDay[]}> = ({days, ...viewProps}) => {
  const comparison = compareDays(days, viewProps.plan);
  const {best} = comparison;

  return (
    <Panel padding={12}>
      <Column paddingHorizontal={4}>
        <Text role="heading" variant="title">
          {best ? `${formatPlanDay(best.window.date, viewProps.plan)} is the best of these` : 'None of these has a window'}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {best?.reason ?? 'Tap a day to see why, or choose other days.'}
        </Text>
      </Column>
      <ComparisonTable
        rows={createRows(comparison, viewProps)}
        outlinedColumnIndex={days.findIndex(({date}) => date === best?.window.date)}
      />
    </Panel>
  );
};

/** Up to three days side by side. Choosing a fourth replaces the one that was chosen first. */
export const CompareView: FC<PlanViewProps> = props => {
  const [selectedIndexes, setSelectedIndexes] = useState(range(MAX_COMPARED_DAY_COUNT));
  const handleToggle = useCallback(
    (dayIndex: number) => setSelectedIndexes(indexes => takeRight(xor(indexes, [dayIndex]), MAX_COMPARED_DAY_COUNT)),
    [],
  );
  const {plan} = props;
  const days = plan.days.filter((_, index) => selectedIndexes.includes(index));

  return (
    <>
      <DayChips
        role="checkbox"
        days={plan.days.map(({date}) => ({label: formatShortPlanDay(date, plan)}))}
        selectedIndexes={selectedIndexes}
        onPress={handleToggle}
      />
      {days.length > 0 ? (
        <ComparisonPanel {...props} days={days} />
      ) : (
        <StatusMessage icon="view-column-outline" title="No days chosen" description="Choose up to three days to see them side by side." />
      )}
    </>
  );
};
