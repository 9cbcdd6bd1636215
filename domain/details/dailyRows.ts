import {scaleLinear} from 'd3-scale';

import {computeValueDomain} from 'domain/charts/chartAxes';
import {formatWithSymbol} from 'domain/charts/chartSeries';
import {DetailDefinition} from 'domain/details/detailDefinitions';
import {Forecast, ForecastDay} from 'domain/forecast';
import {Instant} from 'domain/time/instant';
import {addDays, getLocalDate} from 'domain/time/localDate';
import {formatQuantity, Units} from 'domain/units';
import {formatDayLabel, listUpcomingDays} from 'domain/upcomingDays';

export const DETAIL_DAY_COUNT = 14;

export interface DailyRow {
  day: ForecastDay;
  label: string;
  noteTexts: string[];
  valueText: string;
  /** The length of the value's bar. */
  barPercent: number | null;
  /** The whole row, for screen readers. */
  description: string;
}

export const listDailyRows = (
  {quantity, dailyNotes, dailyValue}: DetailDefinition,
  forecast: Forecast,
  {now, timezone, units}: {now: Instant; timezone: string; units: Units},
): DailyRow[] => {
  const today = getLocalDate(now, timezone);
  const days = listUpcomingDays(forecast, now, timezone).slice(0, DETAIL_DAY_COUNT);
  const values = days.map(day => day[dailyValue.field]).filter(value => value !== null);
  const getBarPercent = scaleLinear(computeValueDomain(values, quantity), [0, 100]).nice(2);

  return days.map(day => {
    const previousDate = addDays(day.date, -1);
    const previousDay = forecast.daily.find(({date}) => date === previousDate);
    const label = formatDayLabel(day, today);
    const notes = dailyNotes.map(note => ({label: note.label, text: note.format({day, previousDay, units})}));
    const value = day[dailyValue.field];
    const cells = [...notes, {label: dailyValue.label, text: formatQuantity(value, quantity, units)}];
    return {
      day,
      label,
      noteTexts: notes.map(({text}) => text),
      valueText: formatWithSymbol(value, quantity, units),
      barPercent: value === null ? null : getBarPercent(value),
      description: `${label}: ${cells.map(cell => `${cell.label} ${cell.text}`).join(', ')}`,
    };
  });
};
