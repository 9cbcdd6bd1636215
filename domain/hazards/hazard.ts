import {z} from 'zod';

import {positionSchema} from 'domain/position';
import {Instant} from 'domain/time/instant';
import {instantSchema} from 'domain/time/instantSchema';

export const HAZARD_KINDS = ['storm', 'alert', 'fire', 'flood', 'earthquake'] as const;
export type HazardKind = (typeof HAZARD_KINDS)[number];

/** In ascending order. */
export const SEVERITIES = ['minor', 'moderate', 'severe', 'extreme'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** GeoJSON order: longitude, latitude. */
const coordinatePairSchema = z.tuple([z.number(), z.number()]);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('Point'), coordinates: coordinatePairSchema}),
  z.object({type: z.literal('MultiPolygon'), coordinates: coordinatePairSchema.array().array().array()}),
]);

export const hazardSchema = z.object({
  /** An update of an official alert has a new id. */
  id: z.string(),
  kind: z.enum(HAZARD_KINDS),
  /** The phenomenon, such as "thunderstorm" or "heat". The server can add values. */
  eventType: z.string(),
  title: z.string(),
  severity: z.enum(SEVERITIES),
  /** Can be in the future. */
  start: instantSchema,
  end: instantSchema.nullable(),
  geometry: geometrySchema,
  /** The point itself, or a point inside the area. */
  marker: positionSchema,
  source: z.string(),
  description: z.string().nullable(),
  instruction: z.string().nullable(),
  /** The issuer's web page. Any other link is dropped, because it could open another app. */
  link: z
    .url({protocol: /^https?$/})
    .nullable()
    .catch(null),
  /** Above 1 for a cluster, which its most severe member represents. */
  hazardCount: z.int(),
  /** True if the server omitted `description` and `instruction` from a large response. */
  isSummary: z.boolean(),
});
export type Hazard = z.infer<typeof hazardSchema>;

const RELATED_KINDS_BY_EVENT_TYPE: Record<string, HazardKind> = {
  thunderstorm: 'storm',
  tornado: 'storm',
  cyclone: 'storm',
  wildfire: 'fire',
  flood: 'flood',
};

export const hasHazardEnded = ({end}: Hazard, now: Instant): boolean => end !== null && end <= now;

export const isOfficialAlert = ({kind}: Hazard): boolean => kind === 'alert';

export const isSevereOrWorse = (severity: Severity): boolean => SEVERITIES.indexOf(severity) >= SEVERITIES.indexOf('severe');

/** An official flood warning is both an alert and a flood. */
export const isHazardOfKind = (hazard: Hazard, kind: HazardKind): boolean =>
  hazard.kind === kind || RELATED_KINDS_BY_EVENT_TYPE[hazard.eventType] === kind;
