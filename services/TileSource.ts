import {BoundingBox} from 'domain/map/boundingBox';
import {LayerFrame, LayerValue, TileLayerName} from 'domain/map/mapLayer';
import {Position} from 'domain/position';
import {Instant} from 'domain/time/instant';

export interface TileSource {
  /** The layer's frame for `time`. Null if it has none near that time, or no data in `bbox`, which defaults to the world. */
  layer: (name: TileLayerName, time: Instant, bbox?: BoundingBox) => Promise<LayerFrame | null>;
  /** The value that the frame's tiles draw at `position`. */
  getValue: (name: TileLayerName, frameId: string, position: Position) => Promise<LayerValue>;
}
