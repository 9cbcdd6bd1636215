import {capitalize} from 'es-toolkit';

import {NextRain} from 'domain/summary/nextRain';
import {describePrecipitation, MAX_BARE_TIME_LEAD_MS} from 'domain/summary/summaryText';
import {DAY_MS, Instant} from 'domain/time/instant';
import {getLocalDate} from 'domain/time/localDate';
import {formatWeekday, TimeFormatter} from 'domain/time/timeFormatter';
import {MISSING_VALUE_TEXT} from 'domain/units';
import {WidgetContent} from 'domain/widgets/widgetContent';

type WidgetOutlook = Pick<WidgetContent, 'outlook' | 'shortOutlook' | 'hasRainIcon'>;

/** A shorter `describeNextRain`. It names a weekday instead of "tomorrow", which would be wrong if midnight falls within the entry. */
export const describeWidgetOutlook = (
  nextRain: NextRain,
  now: Instant,
  timezone: string,
  {formatShortTime}: TimeFormatter,
): WidgetOutlook => {
  const findWeekday = (time: Instant): string | null => {
    const date = getLocalDate(time, timezone);
    return time - now > MAX_BARE_TIME_LEAD_MS && date !== getLocalDate(now, timezone) ? formatWeekday(date) : null;
  };
  const formatBound = (time: Instant): string => `${findWeekday(time) ?? ''} ${formatShortTime(time)}`.trimStart();

  if (nextRain.status === 'unknown') {
    return {outlook: 'Rain unknown', shortOutlook: MISSING_VALUE_TEXT, hasRainIcon: true};
  }
  if (nextRain.status === 'dry') {
    const outlook = nextRain.until - now >= DAY_MS ? 'Dry for 24 hours' : `Dry to at least ${formatBound(nextRain.until)}`;
    return {outlook, shortOutlook: 'Dry', hasRainIcon: false};
  }
  const {start, end} = nextRain;
  const phrase = capitalize(describePrecipitation(nextRain));
  if (start > now) {
    const weekday = findWeekday(start);
    const time = formatShortTime(start);
    return {outlook: `${phrase} ${weekday ?? 'from'} ${time}`, shortOutlook: weekday ?? time, hasRainIcon: true};
  }
  return {outlook: `${phrase} ${end === null ? 'now' : `until ${formatBound(end)}`}`, shortOutlook: 'Now', hasRainIcon: true};
};
