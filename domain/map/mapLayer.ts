import {minBy} from 'es-toolkit';

import {Instant, MINUTE_MS} from 'domain/time/instant';

/** In the order of the layer picker. */
export const MAP_LAYER_IDS = ['radar', 'nowcast', 'wind', 'waves', 'lightning', 'temperature', 'humidity', 'pressure'] as const;
export type MapLayerId = (typeof MAP_LAYER_IDS)[number];

/** Lightning is drawn from points instead of tiles. */
export type TileLayerName = Exclude<MapLayerId, 'lightning'>;

const MAX_RADAR_FRAME_DISTANCE_MS = 10 * MINUTE_MS;
const MAX_MODEL_FRAME_DISTANCE_MS = 30 * MINUTE_MS;

export interface LegendStop {
  /** In the app's stored unit; for rain and snow, in mm/h. */
  value: number;
  color: string;
}

export interface Legend {
  /** Whether colours blend between stops. Otherwise each applies from its value to the next. */
  isContinuous: boolean;
  stops: LegendStop[];
  snowStops: LegendStop[];
  /** The shade of areas that no radar covers. */
  noCoverageColor: string | null;
}

export interface LayerFrame {
  layerName: TileLayerName;
  id: string;
  time: Instant;
  /** An absolute URL with the placeholders {z}, {x} and {y}. */
  tileUrlTemplate: string;
  legend: Legend;
  attribution: string;
}

export interface LayerValue {
  /** In the unit of the legend. Null where the frame has no data. */
  value: number | null;
  windDir: number | null;
  isSnow: boolean;
}

export const isPrecipitationLayer = (layerId: MapLayerId): boolean => layerId === 'radar' || layerId === 'nowcast';

export const findNearestInTime = <Item extends {time: Instant}>(items: Item[], time: Instant): Item | undefined =>
  minBy(items, item => Math.abs(item.time - time));

/** The nearest of one layer's frames, unless it is too far from `time` to represent it. */
export const selectFrame = (frames: LayerFrame[], time: Instant): LayerFrame | null => {
  const frame = findNearestInTime(frames, time);
  if (frame === undefined) {
    return null;
  }
  const maxDistanceMs = isPrecipitationLayer(frame.layerName) ? MAX_RADAR_FRAME_DISTANCE_MS : MAX_MODEL_FRAME_DISTANCE_MS;
  return Math.abs(frame.time - time) <= maxDistanceMs ? frame : null;
};
