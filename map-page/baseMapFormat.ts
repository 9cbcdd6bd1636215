// The layout of assets/map/base-map.zip, an archive of Mapbox Vector Tiles.

/** The zoom levels in the archive. Each also serves the zoom levels up to the next. */
export const STORED_ZOOMS = [0, 3, 5, 6] as const;
export type StoredZoom = (typeof STORED_ZOOMS)[number];

/** The number of coordinate units along a tile's side. */
export const TILE_EXTENT = 4096;

/** Each of these layers has one feature per tile, without properties. */
export type ShapeLayerName = 'land' | 'urbanAreas' | 'lakes' | 'rivers' | 'roads' | 'regionBorders' | 'countryBorders' | 'disputedBorders';

/** A layer of points with a `name` property. Where labels collide, the feature with the greater id is shown. */
export const TOWN_LAYER_NAME = 'towns';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export const formatTilePath = ({z, x, y}: TileAddress): string => `${z}/${x}/${y}.mvt`;
