import {z} from 'zod';

import {StationKindDefinition} from 'domain/stations/kinds/StationKindDefinition';
import {createReading, StationLightning} from 'domain/stations/reading';
import {parseSensorValue, parseStrikeCount, selectRainRate, SensorQuantity} from 'domain/stations/sensorUnits';
import {Instant, MINUTE_MS} from 'domain/time/instant';
import {getInstantAt} from 'domain/time/localDate';

const NO_STRIKE_DISTANCE_PATTERN = /^255\b/;

const textSchema = z.string().optional().catch(undefined);
const sensorListSchema = z.array(z.object({id: textSchema, val: textSchema, unit: textSchema})).catch([]);
const lightningSchema = z.object({count: textSchema, distance: textSchema, timestamp: textSchema, date: textSchema});

const liveDataSchema = z.object({
  common_list: sensorListSchema,
  rain: sensorListSchema,
  piezoRain: sensorListSchema,
  wh25: z.array(z.object({rel: textSchema})).catch([]),
  lightning: z.array(lightningSchema).catch([]),
});

/** `id` is compared as text, because "3" and "0x03" are different sensors. */
const findSensorValue = (sensors: z.infer<typeof sensorListSchema>, id: string, quantity: SensorQuantity): number | null => {
  const {val = '', unit = ''} = sensors.find(sensor => sensor.id === id) ?? {};
  return parseSensorValue(`${val} ${unit}`, quantity);
};

/** Parses the gateway's wall-clock time: MM/DD/YYYY or YYYY-MM-DD, then HH:mm:ss with an optional space after each colon. */
const parseStrikeTime = (text: string | undefined, timezone: string): Instant | null => {
  const isoText = text?.replace(/^(\d\d)\/(\d\d)\/(\d{4})/, '$3-$1-$2') ?? '';
  const [, dateText, hour, minute, second] = /^(.{10})[T ](\d\d): ?(\d\d): ?(\d\d)$/.exec(isoText) ?? [];
  const date = z.iso.date().safeParse(dateText).data;
  return date === undefined ? null : getInstantAt(date, Number(hour) * 60 + Number(minute), timezone) + Number(second) * 1000;
};

const parseLightning = ({count, distance = '', timestamp, date}: z.infer<typeof lightningSchema>, timezone: string): StationLightning => ({
  count: parseStrikeCount(count),
  km: NO_STRIKE_DISTANCE_PATTERN.test(distance) ? null : parseSensorValue(distance, 'distance'),
  lastStrike: parseStrikeTime(date, timezone) ?? parseStrikeTime(timestamp, timezone),
});

/** The HTTP API of an Ecowitt gateway or console. It reports neither an observation time nor a history. */
export const LOCAL_GATEWAY: StationKindDefinition = {
  title: 'Local gateway',
  description: 'An Ecowitt gateway or console on your Wi-Fi. It needs no account and updates every minute while you are at home.',
  fields: [
    {
      name: 'host',
      label: 'IP address',
      hint: "Looks like 192.168.1.50. Find it in the device list of the WS View Plus app, or in your router's.",
    },
  ],
  failureAdvice: {
    unreachable:
      "Check the address, and that this phone is on the gateway's Wi-Fi. On an iPhone, allow Local Network for Clearspell in Settings.",
    unauthorised: 'The device at this address refused the request. Check that the address belongs to your gateway.',
    'no data':
      "Check the address, and the outdoor sensors' batteries. Some consoles, such as the WS2910 and HP2560, work only through Ecowitt cloud.",
  },
  getPollIntervalMs: () => MINUTE_MS,
  timeoutMs: 4000,
  // On iOS, the first request opens the local network prompt and can fail before the user has answered.
  testRetryCount: 2,
  getOrigin: ({host}) => `http://${host}`,
  readCurrent: async (getJson, {id, timezone}, now) => {
    const {common_list: sensors, rain, piezoRain, wh25, lightning} = await getJson('/get_livedata_info', {}, liveDataSchema);
    return createReading(
      {
        stationId: id,
        time: Math.floor(now),
        temp: findSensorValue(sensors, '0x02', 'temp'),
        humidity: findSensorValue(sensors, '0x07', 'dimensionless'),
        pressure: parseSensorValue(wh25[0]?.rel, 'pressure'),
        windSpeed: findSensorValue(sensors, '0x0B', 'speed'),
        windGust: findSensorValue(sensors, '0x0C', 'speed'),
        windDir: findSensorValue(sensors, '0x0A', 'dimensionless'),
        rainRate: selectRainRate([rain, piezoRain].map(gauge => findSensorValue(gauge, '0x0E', 'rainRate'))),
        uv: findSensorValue(sensors, '0x17', 'dimensionless'),
      },
      lightning[0] ? parseLightning(lightning[0], timezone) : null,
    );
  },
};
