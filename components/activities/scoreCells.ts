import {CellRange, ScoreCell} from 'components/activities/ScoreStrip';
import {ScoredHour} from 'domain/activities/hourScore';
import {Instant, TimeRange} from 'domain/time/instant';

export const createScoreCell = ({score, end, isAvailable}: ScoredHour, timeText: string, now: Instant): ScoreCell => ({
  label: isAvailable ? timeText : `${timeText}, outside your hours`,
  score,
  isDimmed: end <= now || !isAvailable,
});

/** The cells that each of `timeRanges` covers; a range outside `hours` is left out. */
export const listCellRanges = (timeRanges: TimeRange[], hours: (ScoredHour | null)[]): CellRange[] =>
  timeRanges.flatMap(({start, end}) => {
    const isCovered = (hour: ScoredHour | null): boolean => hour !== null && hour.start >= start && hour.start < end;
    const startIndex = hours.findIndex(isCovered);
    return startIndex < 0 ? [] : {startIndex, cellCount: hours.findLastIndex(isCovered) - startIndex + 1};
  });
