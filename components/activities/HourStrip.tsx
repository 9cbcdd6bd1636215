import {FC, useCallback} from 'react';

import {HourAxis} from 'components/activities/HourAxis';
import {createScoreCell, listCellRanges} from 'components/activities/scoreCells';
import {ScoreStrip} from 'components/activities/ScoreStrip';
import {StripScrollView} from 'components/activities/StripScrollView';
import {ScoredHour} from 'domain/activities/hourScore';
import {ActivityPlan} from 'domain/activities/plan';
import {findFirstRelevantHour, PlanSelection} from 'domain/activities/planSelection';
import {TimeRange} from 'domain/time/instant';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

interface HourStripProps {
  plan: ActivityPlan;
  hours: ScoredHour[];
  /** Outlined instead of the plan's windows. */
  selectedRange?: TimeRange;
  onSelect?: (selection: PlanSelection) => void;
}

/** One scrolling strip with its hour axis. */
export const HourStrip: FC<HourStripProps> = ({plan, hours, selectedRange, onSelect}) => {
  const {location, now} = plan.inputs;
  const {formatTime} = useTimeFormatter(location.timezone);
  const focusTime = (selectedRange ?? findFirstRelevantHour(hours, plan))?.start;

  const handleCellPress = useCallback(
    (index: number) => hours[index] && onSelect?.({kind: 'hour', start: hours[index].start}),
    [hours, onSelect],
  );

  return (
    <StripScrollView focusIndex={hours.findIndex(({start}) => start === focusTime)}>
      <HourAxis
        times={hours.map(({start}) => start)}
        timezone={location.timezone}
        nowIndex={hours.findIndex(({start, end}) => start <= now && now < end)}
      />
      <ScoreStrip
        cells={hours.map(hour => createScoreCell(hour, formatTime(hour.start), now))}
        outlines={listCellRanges(selectedRange ? [selectedRange] : plan.windows, hours)}
        outlineKind={selectedRange ? 'selection' : 'window'}
        onCellPress={onSelect && handleCellPress}
      />
    </StripScrollView>
  );
};
