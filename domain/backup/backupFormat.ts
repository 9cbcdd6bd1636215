import {z} from 'zod';

import {activitySchema} from 'domain/activities/activity';
import {windowSubscriptionSchema} from 'domain/activities/windowSubscription';
import {alertSubscriptionSchema} from 'domain/alerts/alertSubscription';
import {cardSchema} from 'domain/card';
import {dashboardSchema, photoFileNameSchema} from 'domain/dashboard';
import {locationSchema} from 'domain/location';
import {Settings} from 'domain/settings';
import {dayAheadForecastSchema} from 'domain/stations/dayAheadForecast';
import {STATION_KIND_DEFINITIONS} from 'domain/stations/kinds';
import {observationSchema} from 'domain/stations/observation';
import {stationKeysSchema, stationSchema} from 'domain/stations/station';

export const BACKUP_VERSION = 1;

/** The Base64 form of the bytes with which every JPEG starts. */
export const JPEG_BASE64_PREFIX = '/9j/';

/** The import assigns each `secretRef`, so a file cannot address secure storage. */
const backupStationSchema = stationSchema.omit({secretRef: true}).superRefine((station, context) => {
  const values: Record<string, unknown> = station;
  for (const {name} of STATION_KIND_DEFINITIONS[station.kind].fields.filter(field => values[field.name] === null)) {
    context.addIssue({code: 'custom', path: [name], message: `A ${station.kind} station requires ${name}`});
  }
});

interface SectionDefinition<Entry> {
  /** The section's row in the preview, if it has one. */
  label?: string;
  schema: z.ZodType<Entry>;
  /** Each group of fields identifies an entry. References from other sections hold the value of the first group. */
  uniqueKeys: [(keyof Entry)[], ...(keyof Entry)[][]];
  /** The name of the section that a field refers to. */
  references?: Partial<Record<keyof Entry, string>>;
  /** Only sections of the first release can be required, because older files lack every later one. */
  isRequired?: boolean;
  /** Skips an entry with an enum value from a newer release instead of rejecting the file. No section may refer to such a section. */
  isExtensible?: boolean;
}

const defineSection = <Entry>(definition: SectionDefinition<Entry>): SectionDefinition<Entry> => definition;

/** The arrays of a backup file. docs/backup-format.md explains how to add one. */
export const BACKUP_SECTIONS = {
  locations: defineSection({
    label: 'Places',
    schema: locationSchema,
    uniqueKeys: [['id']],
    references: {stationId: 'stations'},
    isRequired: true,
  }),
  dashboards: defineSection({
    schema: dashboardSchema,
    uniqueKeys: [['id'], ['locationId']],
    references: {locationId: 'locations', photoUri: 'photos'},
    isRequired: true,
  }),
  cards: defineSection({
    label: 'Dashboard cards',
    schema: cardSchema,
    uniqueKeys: [['id']],
    references: {dashboardId: 'dashboards'},
    isRequired: true,
    isExtensible: true,
  }),
  activities: defineSection({label: 'Changed activities', schema: activitySchema, uniqueKeys: [['id']], isExtensible: true}),
  windowSubscriptions: defineSection({
    label: 'Followed windows',
    schema: windowSubscriptionSchema,
    uniqueKeys: [['id']],
    references: {locationId: 'locations'},
    isExtensible: true,
  }),
  alertSubscriptions: defineSection({
    label: 'Alert settings',
    schema: alertSubscriptionSchema.omit({pushToken: true}),
    uniqueKeys: [['locationId']],
    references: {locationId: 'locations'},
  }),
  stations: defineSection({label: 'Stations', schema: backupStationSchema, uniqueKeys: [['id']]}),
  stationKeys: defineSection({
    schema: stationKeysSchema.extend({stationId: z.uuid()}),
    uniqueKeys: [['stationId']],
    references: {stationId: 'stations'},
  }),
  observations: defineSection({
    label: 'Station readings',
    schema: observationSchema,
    uniqueKeys: [['stationId', 'time']],
    references: {stationId: 'stations'},
  }),
  dayAheadForecasts: defineSection({
    schema: dayAheadForecastSchema,
    uniqueKeys: [['locationId', 'provider', 'time']],
    references: {locationId: 'locations'},
  }),
  photos: defineSection({
    label: 'Photos',
    schema: z.object({fileName: photoFileNameSchema, jpegBase64: z.base64().startsWith(JPEG_BASE64_PREFIX)}),
    uniqueKeys: [['fileName']],
  }),
};

export type SectionName = keyof typeof BACKUP_SECTIONS;
export const SECTION_NAMES = Object.keys(BACKUP_SECTIONS) as SectionName[];

export type BackupSections = {[Name in SectionName]: z.infer<(typeof BACKUP_SECTIONS)[Name]['schema']>[]};

/** It can hold station keys, so it must never be part of a Redux action, the Redux state or a log message. */
export interface Backup extends BackupSections {
  version: typeof BACKUP_VERSION;
  /** ISO 8601. */
  exportedAt: string;
  /** A setting that is missing keeps its value on the phone. */
  settings: Partial<Settings>;
}
