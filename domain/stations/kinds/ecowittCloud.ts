import {isNotNil, uniq} from 'es-toolkit';
import {z} from 'zod';

import {GetJson, StationConnection, StationKindDefinition} from 'domain/stations/kinds/StationKindDefinition';
import {createObservation, createReading, Measurements, StationLightning, StationReading} from 'domain/stations/reading';
import {parseSensorValue, parseStrikeCount, selectRainRate} from 'domain/stations/sensorUnits';
import {StationError, StationFailure} from 'domain/stations/StationError';
import {Instant, MINUTE_MS} from 'domain/time/instant';
import {getUtcOffsetMs} from 'domain/time/utcOffset';

const METRIC_UNIT_PARAMETERS = {temp_unitid: '1', pressure_unitid: '3', wind_speed_unitid: '7', rainfall_unitid: '12'};
const OUTDOOR_GROUPS = ['outdoor', 'wind', 'rainfall', 'rainfall_piezo', 'solar_and_uvi'];
const UNAUTHORISED_CODES = [40010, 40011, 40012, 40017, 40018, 40019, 48001];
const RATE_LIMIT_CODES = [-1, 45001];
/** A sensor that has stopped keeps its last value in the response, with an older time than the other sensors'. */
const MAX_SENSOR_LAG_MS = 15 * MINUTE_MS;

type Groups<Field> = Record<string, Record<string, Field | undefined>>;

/** The API sends an empty array in place of an empty object. */
const createGroupsSchema = <Field>(fieldSchema: z.ZodType<Field>): z.ZodType<Groups<Field>> =>
  z.record(z.string(), z.record(z.string(), fieldSchema.optional().catch(undefined)).catch({})).catch({});

const epochSchema = z
  .string()
  .regex(/^\d{1,10}$/)
  .transform(seconds => Number(seconds) * 1000);
const currentFieldSchema = z.object({time: epochSchema, unit: z.string(), value: z.string()});
const currentGroupsSchema = createGroupsSchema(currentFieldSchema);
const historyGroupsSchema = createGroupsSchema(z.object({unit: z.string(), list: z.record(z.string(), z.string().catch(''))}));
const deviceInfoSchema = z.object({date_zone_id: z.string().nullish(), last_update: currentGroupsSchema}).catch({last_update: {}});

const classifyErrorCode = (code: number): StationFailure => {
  if (UNAUTHORISED_CODES.includes(code)) {
    return 'unauthorised';
  }
  return RATE_LIMIT_CODES.includes(code) ? 'unreachable' : 'no data';
};

/** Returns the response's `data`. Errors arrive with HTTP status 200 and a non-zero `code`. */
const requestData = async (
  getJson: GetJson,
  {keys, mac}: StationConnection,
  endpoint: string,
  parameters: Record<string, string> = {},
): Promise<unknown> => {
  const credentials = {application_key: keys?.applicationKey ?? '', api_key: keys?.apiKey ?? '', mac: mac?.match(/../g)?.join(':') ?? ''};
  const {code, data} = await getJson(
    `/api/v3/device/${endpoint}`,
    {...credentials, ...METRIC_UNIT_PARAMETERS, ...parameters},
    z.object({code: z.int(), data: z.unknown().optional()}),
  );
  if (code !== 0) {
    throw new StationError(classifyErrorCode(code), `Ecowitt endpoint ${endpoint} returned code ${code}`);
  }
  return data;
};

/** Returns a field's value followed by its unit. */
type GetFieldText = (group: string, field: string) => string | undefined;

const parseMeasurements = (getText: GetFieldText, stationId: string, time: Instant): Measurements => ({
  stationId,
  time,
  temp: parseSensorValue(getText('outdoor', 'temperature'), 'temp'),
  humidity: parseSensorValue(getText('outdoor', 'humidity'), 'dimensionless'),
  pressure: parseSensorValue(getText('pressure', 'relative'), 'pressure'),
  windSpeed: parseSensorValue(getText('wind', 'wind_speed'), 'speed'),
  windGust: parseSensorValue(getText('wind', 'wind_gust'), 'speed'),
  windDir: parseSensorValue(getText('wind', 'wind_direction'), 'dimensionless'),
  rainRate: selectRainRate(['rainfall', 'rainfall_piezo'].map(gauge => parseSensorValue(getText(gauge, 'rain_rate'), 'rainRate'))),
  uv: parseSensorValue(getText('solar_and_uvi', 'uvi'), 'dimensionless'),
});

const parseLightning = (getText: GetFieldText, distanceTime: Instant | null): StationLightning => {
  const km = parseSensorValue(getText('lightning', 'distance'), 'distance');
  return {count: parseStrikeCount(getText('lightning', 'count')), km, lastStrike: km === null ? null : distanceTime};
};

const parseReading = (groups: z.infer<typeof currentGroupsSchema>, stationId: string): StationReading => {
  const {count, distance} = groups.lightning ?? {};
  const outdoorFields = OUTDOOR_GROUPS.flatMap(group => Object.values(groups[group] ?? {})).filter(isNotNil);
  const time = outdoorFields.length > 0 ? Math.max(...outdoorFields.map(field => field.time)) : count?.time;
  if (time === undefined) {
    throw new StationError('no data', 'The response has no outdoor sensor group');
  }
  const createTextGetter =
    (minTime: Instant): GetFieldText =>
    (group, name) => {
      const field = groups[group]?.[name];
      return field && field.time >= minTime ? `${field.value} ${field.unit}` : undefined;
    };
  return createReading(
    parseMeasurements(createTextGetter(time - MAX_SENSOR_LAG_MS), stationId, time),
    (count ?? distance) ? parseLightning(createTextGetter(0), distance?.time ?? null) : null,
  );
};

const formatWallClockTime = (time: Instant, timezone: string): string =>
  new Date(time + getUtcOffsetMs(time, timezone)).toISOString().slice(0, 19).replace('T', ' ');

/** Ecowitt API v3. */
export const ECOWITT_CLOUD: StationKindDefinition = {
  title: 'Ecowitt cloud',
  description: 'A station that uploads to ecowitt.net. It works from anywhere and updates every 5 minutes.',
  fields: [
    {name: 'applicationKey', label: 'Application key', hint: 'Sign in at ecowitt.net and create one in Private Center, under API Keys.'},
    {name: 'apiKey', label: 'API key', hint: 'Create it on the same page as the application key.'},
    {name: 'mac', label: 'MAC address', hint: 'Looks like A1:B2:C3:D4:E5:F6. Find it at ecowitt.net under Devices.'},
  ],
  failureAdvice: {
    unreachable: 'Check your internet connection. If it works, Ecowitt is busy: try again in two minutes.',
    unauthorised: "Check that the two keys aren't swapped, and that the MAC address belongs to the same Ecowitt account.",
    'no data': 'Ecowitt has no recent outdoor readings. Check that your station is online at ecowitt.net.',
  },
  getPollIntervalMs: () => 5 * MINUTE_MS,
  timeoutMs: 10_000,
  testRetryCount: 0,
  getOrigin: () => 'https://api.ecowitt.net',
  readCurrent: async (getJson, station) => {
    const groups = currentGroupsSchema.parse(await requestData(getJson, station, 'real_time', {call_back: 'all'}));
    if (Object.keys(groups).length > 0) {
      return parseReading(groups, station.id);
    }
    // real_time covers two hours. For a station that has been offline longer, info still has the last reading and its time.
    return parseReading(deviceInfoSchema.parse(await requestData(getJson, station, 'info')).last_update, station.id);
  },
  readHistory: async (getJson, station, {start, end}) => {
    const timezone = deviceInfoSchema.parse(await requestData(getJson, station, 'info')).date_zone_id ?? station.timezone;
    const groups = historyGroupsSchema.parse(
      await requestData(getJson, station, 'history', {
        start_date: formatWallClockTime(start, timezone),
        end_date: formatWallClockTime(end, timezone),
        cycle_type: '5min',
        call_back: [...OUTDOOR_GROUPS, 'pressure', 'lightning'].join(','),
      }),
    );
    // Each field has its own gaps, so the fields are joined by time.
    const epochs = uniq(
      OUTDOOR_GROUPS.flatMap(group => Object.values(groups[group] ?? {})).flatMap(field => Object.keys(field?.list ?? {})),
    );
    return epochs.sort().flatMap(epoch => {
      const time = epochSchema.safeParse(epoch).data;
      const getText: GetFieldText = (group, name) => {
        const field = groups[group]?.[name];
        return field && `${field.list[epoch] ?? ''} ${field.unit}`;
      };
      return time === undefined ? [] : createObservation(parseMeasurements(getText, station.id, time), parseLightning(getText, null));
    });
  },
};
