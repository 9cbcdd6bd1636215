import {FC, memo, useCallback, useMemo, useState} from 'react';
import {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

import {HourAxis} from 'components/activities/HourAxis';
import {createScoreCell, listCellRanges} from 'components/activities/scoreCells';
import {ScoreLegend} from 'components/activities/ScoreLegend';
import {CELL_WIDTH, ScoreStrip} from 'components/activities/ScoreStrip';
import {StripScrollView} from 'components/activities/StripScrollView';
import {DayColumn, OffscreenWindowMarkers, WorstValueColumn} from 'components/activities/WeekGridColumns';
import {Panel} from 'components/content/Panel';
import {Column, Row} from 'components/core/Stack';
import {ActivityPlan, listPlanHours, listRemainingWindows} from 'domain/activities/plan';
import {findFirstRelevantHour, PlanSelection} from 'domain/activities/planSelection';
import {Rule} from 'domain/activities/rule';
import {createWeekGrid, findColumnIndex, WeekGridRow} from 'domain/activities/weekGrid';
import {formatPlanDay} from 'domain/activities/windowText';
import {useLayoutWidth} from 'hooks/useLayoutWidth';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

interface WeekStripsProps {
  plan: ActivityPlan;
  onSelect: (selection: PlanSelection) => void;
}

// Memoized, because scrolling renders the parent once per column.
const DayStrip = memo<WeekStripsProps & WeekGridRow>(function DayStrip({plan, day, hours, onSelect}) {
  const {formatTime} = useTimeFormatter(plan.inputs.location.timezone);
  const dayText = formatPlanDay(day.date, plan);
  const handleCellPress = useCallback(
    (index: number) => hours[index] && onSelect({kind: 'hour', start: hours[index].start}),
    [hours, onSelect],
  );

  return (
    <ScoreStrip
      cells={hours.map(hour => hour && createScoreCell(hour, `${dayText} at ${formatTime(hour.start)}`, plan.inputs.now))}
      outlines={listCellRanges(plan.windows, hours)}
      onCellPress={handleCellPress}
    />
  );
});

const WeekStrips: FC<WeekStripsProps> = ({plan, onSelect}) => {
  const {location, now} = plan.inputs;
  const {width, onLayout} = useLayoutWidth();
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const grid = useMemo(() => createWeekGrid(plan), [plan]);
  const focusTime = useMemo(() => findFirstRelevantHour(listPlanHours(plan), plan)?.start, [plan]);

  const handleScroll = useCallback(
    ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => setFirstVisibleIndex(Math.round(nativeEvent.contentOffset.x / CELL_WIDTH)),
    [],
  );

  const rowOutlines = grid.rows.map(({hours}) => listCellRanges(listRemainingWindows(plan), hours));
  const visibleRange = {startIndex: firstVisibleIndex, cellCount: Math.round(width / CELL_WIDTH)};
  return (
    <Column flex={1} onLayout={onLayout}>
      <StripScrollView focusIndex={findColumnIndex(grid, focusTime ?? now)} onScroll={handleScroll}>
        <HourAxis times={grid.columnTimes} timezone={location.timezone} nowIndex={findColumnIndex(grid, now)} />
        {grid.rows.map(({day, hours}) => (
          <DayStrip key={day.date} plan={plan} day={day} hours={hours} onSelect={onSelect} />
        ))}
      </StripScrollView>
      <OffscreenWindowMarkers side="left" rowOutlines={rowOutlines} visibleRange={visibleRange} />
      <OffscreenWindowMarkers side="right" rowOutlines={rowOutlines} visibleRange={visibleRange} />
    </Column>
  );
};

interface WeekGridPanelProps extends WeekStripsProps {
  /** Pins each day's worst value for this rule beside its strip. */
  limitingRule: Rule | undefined;
}

/** Seven score strips that scroll together beside pinned day labels. */
export const WeekGridPanel: FC<WeekGridPanelProps> = ({plan, limitingRule, onSelect}) => (
  <Panel padding={0} paddingVertical={12}>
    <Row align="flex-end">
      <DayColumn plan={plan} onSelect={onSelect} />
      <WeekStrips plan={plan} onSelect={onSelect} />
      {limitingRule && <WorstValueColumn plan={plan} rule={limitingRule} />}
    </Row>
    <ScoreLegend />
  </Panel>
);
