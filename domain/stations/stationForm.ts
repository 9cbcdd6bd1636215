import {pick} from 'es-toolkit';
import {z} from 'zod';

import {locationNameFormSchema} from 'domain/location';
import {STATION_KIND_DEFINITIONS} from 'domain/stations/kinds';
import {Station, STATION_KINDS, StationKeys} from 'domain/stations/station';

const MAX_VALUE_LENGTH = 200;
const DEFAULT_STATION_NAME = 'My station';

/** Text that is copied from a web page can contain zero-width and direction marks. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060]/g;

const createTextSchema = (emptyMessage: string): z.ZodString =>
  z
    .string()
    .overwrite(text => text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim())
    .min(1, {error: emptyMessage, abort: true})
    .max(MAX_VALUE_LENGTH, {error: `Use ${MAX_VALUE_LENGTH} characters or fewer.`, abort: true});

const createTokenSchema = (name: string): z.ZodString =>
  createTextSchema(`Enter the ${name}.`).regex(/^\S+$/, `The ${name} can't contain spaces. Copy it again.`);

/** Removes the scheme, the path and the default port of a copied URL, and the zeros with which a console pads each number. */
const normalizeHost = (text: string): string =>
  text
    .replace(/^https?:\/\//i, '')
    .replace(/(:80)?(\/.*)?$/, '')
    .replace(/\b0+(?=\d)/g, '');

/** Has only the connection fields of its kind. */
const stationDraftSchema = z.object({
  kind: z.enum(STATION_KINDS),
  name: locationNameFormSchema.shape.name,
  locationId: z.string().nullable(),
  host: createTextSchema('Enter the IP address.')
    .overwrite(normalizeHost)
    .refine(host => !/^[\d.]+:\d+$/.test(host), 'Leave out the colon and the port number after it.')
    .pipe(z.ipv4('Enter a valid IP address: four numbers from 0 to 255, like 192.168.1.50.'))
    .optional(),
  mac: createTextSchema('Enter the MAC address.')
    .overwrite(text => text.replace(/[\s:.-]/g, '').toUpperCase())
    .regex(/^[0-9A-F]{12}$/, 'Enter a valid MAC address: 12 characters from 0–9 and A–F.')
    .optional(),
  stationRef: createTokenSchema('station ID').toUpperCase().optional(),
  applicationKey: createTokenSchema('application key').optional(),
  apiKey: createTokenSchema('API key').optional(),
});
/** Contains keys, so it must not reach an action, the state or the log. */
export type StationDraft = z.output<typeof stationDraftSchema>;

/** Has the fields of every kind, so that a change of kind loses no typed text. */
export type StationFormValues = Required<z.input<typeof stationDraftSchema>>;

export const stationFormSchema = z
  .custom<StationFormValues>()
  .transform((values): z.input<typeof stationDraftSchema> => {
    const fieldNames = STATION_KIND_DEFINITIONS[values.kind].fields.map(({name}) => name);
    return pick(values, ['kind', 'name', 'locationId', ...fieldNames]);
  })
  .pipe(stationDraftSchema);

export const createFormValues = (station: Station | undefined, keys: StationKeys | null, locationId: string | null): StationFormValues => ({
  kind: station?.kind ?? 'local',
  name: station?.name ?? DEFAULT_STATION_NAME,
  locationId,
  host: station?.host ?? '',
  mac: station?.mac ?? '',
  stationRef: station?.stationRef ?? '',
  applicationKey: keys?.applicationKey ?? '',
  apiKey: keys?.apiKey ?? '',
});

export const getDraftKeys = ({apiKey, applicationKey}: StationDraft): StationKeys | null =>
  apiKey === undefined ? null : {apiKey, applicationKey};

/** Every call gives a new `secretRef`. */
export const createStation = (draft: StationDraft, savedStation: Station | undefined, createUuid: () => string): Station => {
  const {kind, name, host = null, mac = null, stationRef = null} = draft;
  const {id = createUuid(), lastSeen = null} = savedStation ?? {};
  return {id, kind, name, host, mac, stationRef, secretRef: createUuid(), status: 'unverified', lastSeen};
};
