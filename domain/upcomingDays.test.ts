import {createForecast} from 'dev/fakes/forecastFactory';
import {listUpcomingDays} from 'domain/upcomingDays';

const NOW = Date.parse('2026-06-01T14:20+01:00');

const listDays = (firstHourTime, {timezone = 'Europe/Lisbon', scenario = ({localHour}) => ({temp: localHour, precipitation: 1})} = {}) => {
  const forecast = createForecast({now: NOW, timezone, scenario});
  return listUpcomingDays({...forecast, hourly: forecast.hourly.filter(({time}) => time >= Date.parse(firstHourTime))}, NOW, timezone);
};

it('summarizes the remaining hours of a day whose first hours are missing', () => {
  expect(listDays('2026-06-01T07:00+01:00').slice(0, 2)).toMatchObject([
    {date: '2026-06-01', isPartial: true, tempMin: 14, tempMax: 23, precipitation: 10},
    {date: '2026-06-02', isPartial: false, tempMin: 0, tempMax: 23, precipitation: 24},
  ]);
});

it('gives no sum if a remaining hour lacks its value', () => {
  const scenario = ({localHour}) => ({precipitation: localHour === 20 ? null : 0});

  expect(listDays('2026-06-01T07:00+01:00', {scenario})[0].precipitation).toBeNull();
});

it.each([
  ['Europe/Lisbon', '2026-06-01T00:00+01:00'],
  ['Asia/Kathmandu', '2026-06-01T00:45+05:45'],
])('keeps a whole day in %s', (timezone, firstHourTime) => {
  expect(listDays(firstHourTime, {timezone})[0]).toMatchObject({isPartial: false, tempMin: 0});
});
