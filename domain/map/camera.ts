import {z} from 'zod';

import {positionSchema} from 'domain/position';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 10;
/** A phone then shows about the distance that a shower travels in two hours, in each direction. */
export const DEFAULT_ZOOM = 8;

export const cameraSchema = z.object({center: positionSchema, zoom: z.number()});
export type Camera = z.infer<typeof cameraSchema>;
