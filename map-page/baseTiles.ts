import {VectorTile, VectorTileLayer} from '@mapbox/vector-tile';
import {mapValues, omit, range} from 'es-toolkit';
import {unzipSync} from 'fflate';
import {PbfReader} from 'pbf';

import archive from 'assets/map/base-map.zip';
import {formatTilePath, ShapeLayerName, STORED_ZOOMS, TileAddress, TOWN_LAYER_NAME} from 'map-page/baseMapFormat';

const MAX_CACHED_TILE_COUNT = 64;

/** `x` and `y` are in tile units. */
interface Town {
  name: string;
  priority: number;
  x: number;
  y: number;
}

interface BaseTile {
  shapes: Partial<Record<ShapeLayerName, Path2D>>;
  towns: Town[];
}

const decodeShape = (layer: VectorTileLayer): Path2D => {
  const path = new Path2D();
  for (const line of layer.feature(0).loadGeometry()) {
    line.forEach(({x, y}, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
  }
  return path;
};

const decodeTowns = (layer: VectorTileLayer): Town[] =>
  range(layer.length).flatMap(index => {
    const feature = layer.feature(index);
    const points = feature.loadGeometry().flat();
    return points.map(({x, y}) => ({name: String(feature.properties.name), priority: feature.id ?? 0, x, y}));
  });

const decodeTile = (path: string): BaseTile => {
  // The archive omits the tiles of the open sea.
  const bytes = unzipSync(archive, {filter: entry => entry.name === path})[path] ?? new Uint8Array();
  const {layers} = new VectorTile(new PbfReader(bytes));
  const townLayer = layers[TOWN_LAYER_NAME];
  return {shapes: mapValues(omit(layers, [TOWN_LAYER_NAME]), decodeShape), towns: townLayer ? decodeTowns(townLayer) : []};
};

const tileCache = new Map<string, BaseTile>();

export const getStoredZoom = (zoom: number): number => Math.max(...STORED_ZOOMS.filter(storedZoom => storedZoom <= zoom));

/** `address.z` must be a stored zoom level. */
export const getBaseTile = (address: TileAddress): BaseTile => {
  if (tileCache.size > MAX_CACHED_TILE_COUNT) {
    tileCache.clear();
  }
  const path = formatTilePath(address);
  const tile = tileCache.get(path) ?? decodeTile(path);
  tileCache.set(path, tile);
  return tile;
};
