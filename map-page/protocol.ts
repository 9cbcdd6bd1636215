// The messages between the app and the map page. Both sides send JSON and validate what they receive.
import {z} from 'zod';

import {hazardSchema} from 'domain/hazards/hazard';
import {boundingBoxSchema} from 'domain/map/boundingBox';
import {cameraSchema} from 'domain/map/camera';
import {strikeSchema} from 'domain/map/lightning';
import {positionSchema} from 'domain/position';

const mapSceneSchema = z.object({
  isDark: z.boolean(),
  fontScale: z.number().positive(),
  /** The heights, in points, that the app's controls cover. The camera centres on the area between them. */
  insets: z.object({top: z.number(), bottom: z.number()}),
  locations: positionSchema.extend({name: z.string(), isFocused: z.boolean()}).array(),
  /** The frames of the timeline in playing order, which the page preloads. */
  tileUrlTemplates: z.string().array(),
  visibleTileUrlTemplate: z.string().nullable(),
  strikes: strikeSchema.array(),
  /** The instant from which the age of a strike is measured. */
  strikeTime: z.number(),
  /** Most severe first. */
  hazards: hazardSchema.pick({id: true, kind: true, title: true, severity: true, geometry: true, marker: true, hazardCount: true}).array(),
  selectedHazardId: z.string().nullable(),
  callout: z.object({position: positionSchema, text: z.string()}).nullable(),
});

/** Everything that the page shows. Sending it again with the last camera restores the page after a crash. */
export type MapScene = z.infer<typeof mapSceneSchema>;

export const EMPTY_SCENE: MapScene = {
  isDark: false,
  fontScale: 1,
  insets: {top: 0, bottom: 0},
  locations: [],
  tileUrlTemplates: [],
  visibleTileUrlTemplate: null,
  strikes: [],
  strikeTime: 0,
  hazards: [],
  selectedHazardId: null,
  callout: null,
};

const sceneUpdateSchema = mapSceneSchema.extend({camera: cameraSchema}).partial();

/** From the app to the page: the fields of the scene that have changed, and any `camera` to move to. The first update must have one. */
export type SceneUpdate = z.infer<typeof sceneUpdateSchema>;

const mapEventSchema = z.discriminatedUnion('type', [
  /** The longitudes of `viewport` are not wrapped. */
  z.object({type: z.literal('cameraChanged'), camera: cameraSchema, viewport: boundingBoxSchema}),
  z.object({type: z.literal('frameShown'), tileUrlTemplate: z.string(), hasFailedTiles: z.boolean()}),
  z.object({type: z.literal('mapPressed'), position: positionSchema}),
  z.object({type: z.literal('mapLongPressed'), position: positionSchema}),
  z.object({type: z.literal('calloutPressed')}),
  /** One marker stands for all the hazards whose markers would overlap it. */
  z.object({type: z.literal('hazardsPressed'), hazardIds: z.string().array().min(1)}),
]);

/** From the page to the app. */
export type MapEvent = z.infer<typeof mapEventSchema>;

/** Throws if `message` is invalid. */
export const parseSceneUpdate = (message: string): SceneUpdate => sceneUpdateSchema.parse(JSON.parse(message));

/** Throws if `message` is invalid. */
export const parseMapEvent = (message: string): MapEvent => mapEventSchema.parse(JSON.parse(message));
