import {FC} from 'react';

import {FactorStatusIcon} from 'components/activities/FactorStatusLabel';
import {PlanViewProps} from 'components/activities/PlanViewProps';
import {CELL_HEIGHT, CellRange} from 'components/activities/ScoreStrip';
import {SelectionTarget} from 'components/activities/SelectionTarget';
import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {computeFactor} from 'domain/activities/factors';
import {describeFactorStatus, formatVariableValue} from 'domain/activities/factorText';
import {listCandidateHours} from 'domain/activities/noWindowCause';
import {ActivityPlan} from 'domain/activities/plan';
import {Rule} from 'domain/activities/rule';
import {formatPlanDay, formatShortPlanDay} from 'domain/activities/windowText';
import {formatDayAndMonth} from 'domain/time/timeFormatter';
import {useTheme} from 'hooks/useTheme';
import {useUnits} from 'hooks/useUnits';

export const DayColumn: FC<Pick<PlanViewProps, 'plan' | 'onSelect'>> = ({plan, onSelect}) => (
  <Column style={{paddingLeft: 12}}>
    {plan.days.map(({date, start}, index) => (
      <SelectionTarget key={date} kind="day" start={start} onSelect={onSelect}>
        <Column justify="center" style={{height: CELL_HEIGHT, paddingRight: 4}}>
          <Text variant="footnote" weight="black" color={index === 0 ? 'primary' : 'text'} maxFontSizeMultiplier={1.2}>
            {formatShortPlanDay(date, plan)}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {formatDayAndMonth(date)}
          </Text>
        </Column>
      </SelectionTarget>
    ))}
  </Column>
);

interface OffscreenWindowMarkersProps {
  side: 'left' | 'right';
  /** The windows of each row. */
  rowOutlines: CellRange[][];
  visibleRange: CellRange;
}

/** Marks each row that has a window beyond one edge of the visible columns. */
export const OffscreenWindowMarkers: FC<OffscreenWindowMarkersProps> = ({side, rowOutlines, visibleRange}) => {
  const isOffscreen = ({startIndex, cellCount}: CellRange): boolean =>
    side === 'left' ? startIndex + cellCount <= visibleRange.startIndex : startIndex >= visibleRange.startIndex + visibleRange.cellCount;

  return (
    <Column style={{position: 'absolute', bottom: 0, [side]: side === 'left' ? -6 : 0, pointerEvents: 'none'}}>
      {rowOutlines.map((outlines, rowIndex) => (
        <Column key={rowIndex} justify="center" style={{height: CELL_HEIGHT}}>
          {outlines.some(isOffscreen) && (
            <Column background="statusPass" radius="cell" paddingVertical={4}>
              <Icon name={`chevron-${side}`} size={14} color="surface" />
            </Column>
          )}
        </Column>
      ))}
    </Column>
  );
};

interface WorstValueColumnProps {
  plan: ActivityPlan;
  rule: Rule;
}

export const WorstValueColumn: FC<WorstValueColumnProps> = ({plan, rule}) => {
  const {colors} = useTheme();
  const units = useUnits();

  return (
    <Column style={{paddingLeft: 8, paddingRight: 12, borderLeftWidth: 1, borderColor: colors.divider}}>
      <Text variant="caption" weight="bold" color="textSecondary" align="right" maxFontSizeMultiplier={1.1} style={{paddingVertical: 2}}>
        Worst
      </Text>
      {plan.days.map(({date, hours}) => {
        const factor = computeFactor(listCandidateHours(hours, plan), rule);
        return (
          <Row
            key={date}
            accessible
            aria-label={`${formatPlanDay(date, plan)}: ${describeFactorStatus(factor, units)}`}
            gap={4}
            justify="space-between"
            style={{height: CELL_HEIGHT}}>
            <FactorStatusIcon status={factor.status} />
            <Text variant="footnote" weight="bold" maxFontSizeMultiplier={1.2}>
              {formatVariableValue(rule.variable, factor.value, units)}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
};
