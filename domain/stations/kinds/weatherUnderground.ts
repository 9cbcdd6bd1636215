import {sortBy, uniqBy} from 'es-toolkit';
import {z} from 'zod';

import {GetJson, StationConnection, StationKindDefinition} from 'domain/stations/kinds/StationKindDefinition';
import {createObservation, createReading, Measurements} from 'domain/stations/reading';
import {convertSensorValue} from 'domain/stations/sensorUnits';
import {StationError} from 'domain/stations/StationError';
import {MINUTE_MS} from 'domain/time/instant';
import {getLocalDate} from 'domain/time/localDate';

/** A key allows 1,500 requests a day. At the shortest interval, a station needs 288 polls and at most 48 history requests. */
const MAX_STATION_COUNT_AT_SHORTEST_INTERVAL = 4;

const UNIT_SYSTEMS = ['metric', 'imperial', 'uk_hybrid', 'metric_si'] as const;
const METRIC_SENSOR_UNITS = {temp: 'C', speed: 'km/h', pressure: 'hPa', rainRate: 'mm/hr'};
const SENSOR_UNITS = {
  metric: METRIC_SENSOR_UNITS,
  imperial: {temp: 'F', speed: 'mph', pressure: 'inHg', rainRate: 'in/hr'},
  uk_hybrid: {...METRIC_SENSOR_UNITS, speed: 'mph'},
  metric_si: {...METRIC_SENSOR_UNITS, speed: 'm/s'},
};

const valueSchema = z.number().nullable().catch(null);
const unitValuesSchema = z.record(z.string(), valueSchema).nullish();

const recordSchema = z.object({
  obsTimeUtc: z.iso.datetime({offset: true}).transform(Date.parse),
  tz: z.string().nullish(),
  humidity: valueSchema,
  humidityAvg: valueSchema,
  winddir: valueSchema,
  winddirAvg: valueSchema,
  uv: valueSchema,
  uvHigh: valueSchema,
  metric: unitValuesSchema,
  imperial: unitValuesSchema,
  uk_hybrid: unitValuesSchema,
  metric_si: unitValuesSchema,
});
type ObservationRecord = z.infer<typeof recordSchema>;

/** An offline or unknown station gives HTTP 204, whose body is empty. */
const responseSchema = z.union([
  z.object({observations: z.array(recordSchema)}).transform(({observations}) => observations),
  z.literal('').transform(() => []),
]);

const requestRecords = (
  getJson: GetJson,
  {stationRef, keys}: StationConnection,
  endpoint: string,
  parameters: Record<string, string> = {},
): Promise<ObservationRecord[]> =>
  getJson(
    `/v2/pws/${endpoint}`,
    {stationId: stationRef ?? '', format: 'json', units: 'm', numericPrecision: 'decimal', apiKey: keys?.apiKey ?? '', ...parameters},
    responseSchema,
  );

/** A history record has averages and extremes in place of a current record's values. */
const parseMeasurements = (record: ObservationRecord, stationId: string): Measurements => {
  const unitSystem = UNIT_SYSTEMS.find(name => record[name]) ?? 'metric';
  const values = record[unitSystem] ?? {};
  const convertValue = (value: number | null | undefined, quantity: keyof typeof METRIC_SENSOR_UNITS): number | null =>
    convertSensorValue(value ?? null, SENSOR_UNITS[unitSystem][quantity], quantity);
  const meanPressure = values.pressureMax && values.pressureMin ? (values.pressureMax + values.pressureMin) / 2 : null;
  return {
    stationId,
    time: record.obsTimeUtc,
    temp: convertValue(values.temp ?? values.tempAvg, 'temp'),
    humidity: record.humidity ?? record.humidityAvg,
    pressure: convertValue(values.pressure ?? meanPressure, 'pressure'),
    windSpeed: convertValue(values.windSpeed ?? values.windspeedAvg, 'speed'),
    windGust: convertValue(values.windGust ?? values.windgustHigh, 'speed'),
    windDir: record.winddir ?? record.winddirAvg,
    rainRate: convertValue(values.precipRate, 'rainRate'),
    uv: record.uv ?? record.uvHigh,
  };
};

/** Weather Underground's PWS API v2. It has no lightning fields. */
export const WEATHER_UNDERGROUND: StationKindDefinition = {
  title: 'Weather Underground',
  description: 'A station of any brand that uploads to wunderground.com. It updates every 5 minutes and reports no lightning.',
  fields: [
    {name: 'stationRef', label: 'Station ID', hint: 'Looks like ILISBO123. Find it at wunderground.com in My Profile, under My Devices.'},
    {
      name: 'apiKey',
      label: 'API key',
      hint: "Create it in Member Settings, under API Keys. It isn't the key that your station uploads with.",
    },
  ],
  failureAdvice: {
    unreachable: 'Check your internet connection. If it works, Weather Underground is busy or your key is over its limit: try again later.',
    unauthorised: "Use your account's API key, not the station's upload key. If it has expired, renew it at wunderground.com.",
    'no data': 'There is no reading from the last hour. Check the station ID, and that the station is online at wunderground.com.',
  },
  getPollIntervalMs: stationCount => 5 * MINUTE_MS * Math.ceil(stationCount / MAX_STATION_COUNT_AT_SHORTEST_INTERVAL),
  timeoutMs: 10_000,
  testRetryCount: 0,
  getOrigin: () => 'https://api.weather.com',
  readCurrent: async (getJson, station) => {
    const [record] = await requestRecords(getJson, station, 'observations/current');
    if (record === undefined) {
      throw new StationError('no data', 'The response has no observation');
    }
    return createReading(parseMeasurements(record, station.id), null);
  },
  readHistory: async (getJson, station, {start, end}) => {
    // This endpoint starts at the station's midnight, so an earlier start needs the previous day too.
    const records = await requestRecords(getJson, station, 'observations/all/1day');
    const timezone = records[0]?.tz ?? station.timezone;
    const startDate = getLocalDate(start, timezone);
    if (startDate < getLocalDate(end, timezone)) {
      records.push(...(await requestRecords(getJson, station, 'history/all', {date: startDate.replaceAll('-', '')})));
    }
    const uniqueRecords = uniqBy(records, record => record.obsTimeUtc);
    return sortBy(uniqueRecords, ['obsTimeUtc']).map(record => createObservation(parseMeasurements(record, station.id), null));
  },
};
