import {z} from 'zod';

export const STATION_KINDS = ['local', 'cloud', 'network'] as const;
export type StationKind = (typeof STATION_KINDS)[number];

export const stationSchema = z.object({
  id: z.uuid(),
  kind: z.enum(STATION_KINDS),
  name: z.string().min(1),
  /** The address of a local gateway. */
  host: z.ipv4().nullable(),
  /** The device of a cloud station, without separators. */
  mac: z
    .string()
    .regex(/^[0-9A-F]{12}$/)
    .nullable(),
  /** The ID of a network station. */
  stationRef: z.string().min(1).nullable(),
  /** Names the station's keys in secure storage. */
  secretRef: z.string().regex(/^[\w.-]+$/),
  status: z.enum(['unverified', 'ok', 'failing']),
  lastSeen: z.number().nullable(),
});
export type Station = z.infer<typeof stationSchema>;

/** A network station has only an API key, and a local gateway has no keys. */
export const stationKeysSchema = z.object({apiKey: z.string().min(1), applicationKey: z.string().min(1).optional()});
export type StationKeys = z.infer<typeof stationKeysSchema>;
