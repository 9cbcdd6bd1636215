import {Hazard} from 'domain/hazards/hazard';
import {Instant} from 'domain/time/instant';
import {getLocalDate} from 'domain/time/localDate';
import {formatRelativeDay, TimeFormatter} from 'domain/time/timeFormatter';

/** "Tomorrow 03:00–14:00", "Today 22:00 to Wed 06:00", "Since Yesterday 14:00" or, for an earthquake, "Today 05:12". */
export const formatHazardPeriod = ({kind, start, end}: Hazard, now: Instant, timezone: string, timeFormatter: TimeFormatter): string => {
  const formatDay = (time: Instant): string => formatRelativeDay(getLocalDate(time, timezone), getLocalDate(now, timezone));
  const formatDayAndTime = (time: Instant): string => `${formatDay(time)} ${timeFormatter.formatTime(time)}`;

  if (kind === 'earthquake') {
    return formatDayAndTime(start);
  }
  if (end === null) {
    return `${start > now ? 'From' : 'Since'} ${formatDayAndTime(start)}`;
  }
  return getLocalDate(start, timezone) === getLocalDate(end, timezone)
    ? `${formatDay(start)} ${timeFormatter.formatTimeRange({start, end})}`
    : `${formatDayAndTime(start)} to ${formatDayAndTime(end)}`;
};
