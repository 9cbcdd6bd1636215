// Writes assets/map/base-map.zip. Usage: npm run generate:base-map -- path/to/natural_earth [path/to/cities500.txt]
import {writeFileSync} from 'node:fs';

import {fromGeojsonVt} from '@maplibre/vt-pbf';
import {invariant, mapValues, pickBy, range} from 'es-toolkit';
import {zipSync} from 'fflate';
import type {Feature} from 'geojson';
import GeoJSONVT, {LegacyTile} from 'geojson-vt';

import {formatTilePath, STORED_ZOOMS, StoredZoom, TILE_EXTENT, TileAddress, TOWN_LAYER_NAME} from 'map-page/baseMapFormat';
import {GeoNamesRow, readGeoNamesRows} from 'scripts/geoNames';
import {readNaturalEarthLayers, ShapeFeature} from 'scripts/naturalEarth';

const OUTPUT_PATH = 'assets/map/base-map.zip';
// A fixed date makes the archive reproducible.
const MODIFICATION_TIME = '2000-01-01T12:00:00';
const SHAPE_BUFFER = 32;
const CAPITAL_PRIORITY_FACTOR = 4;
// City districts and historical, abandoned or destroyed towns.
const EXCLUDED_FEATURE_CODES = new Set(['PPLX', 'PPLH', 'PPLQ', 'PPLW']);

interface LevelOfDetail {
  maxFeatureZoom: number;
  /** Of the simplification, in tile units. */
  tolerance: number;
  minTownPriority: number;
}

const LEVELS_OF_DETAIL: Record<StoredZoom, LevelOfDetail> = {
  0: {maxFeatureZoom: 2, tolerance: 1, minTownPriority: 2_000_000},
  3: {maxFeatureZoom: 4, tolerance: 3, minTownPriority: 200_000},
  5: {maxFeatureZoom: 6, tolerance: 3, minTownPriority: 30_000},
  6: {maxFeatureZoom: Infinity, tolerance: 1, minTownPriority: 5000},
};

const convertToTownFeature = ({name, lat, lon, population, featureCode}: GeoNamesRow): Feature & {id: number} => ({
  type: 'Feature',
  id: population * (featureCode === 'PPLC' ? CAPITAL_PRIORITY_FACTOR : 1),
  properties: {name},
  geometry: {type: 'Point', coordinates: [lon, lat]},
});

const mergeShapes = (tile: LegacyTile | null): LegacyTile => {
  const shapes = tile?.features.filter(feature => feature.type !== 1) ?? [];
  return {features: shapes.slice(0, 1).map(({type}) => ({type, tags: {}, geometry: shapes.flatMap(shape => shape.geometry)}))};
};

const encodeTile = (shapeIndexes: Record<string, GeoJSONVT>, townIndex: GeoJSONVT, {z, x, y}: TileAddress): Uint8Array => {
  const layers: Record<string, LegacyTile> = {
    ...mapValues(shapeIndexes, index => mergeShapes(index.getTile(z, x, y))),
    [TOWN_LAYER_NAME]: townIndex.getTile(z, x, y) ?? {features: []},
  };
  const nonEmptyLayers = pickBy(layers, layer => layer.features.length > 0) as Record<string, LegacyTile>;
  return fromGeojsonVt(nonEmptyLayers, {version: 2, extent: TILE_EXTENT});
};

const encodeLevel = (z: StoredZoom, shapeLayers: Record<string, ShapeFeature[]>, towns: GeoNamesRow[]): [string, Uint8Array][] => {
  const {maxFeatureZoom, tolerance, minTownPriority} = LEVELS_OF_DETAIL[z];
  const createIndex = (buffer: number, features: Feature[]): GeoJSONVT =>
    new GeoJSONVT({type: 'FeatureCollection', features}, {extent: TILE_EXTENT, buffer, tolerance});

  const shapeIndexes = mapValues(shapeLayers, features => {
    const visibleFeatures = features.filter(({properties}) => properties.minZoom <= maxFeatureZoom);
    return createIndex(SHAPE_BUFFER, visibleFeatures);
  });
  const townFeatures = towns.map(convertToTownFeature).filter(({id}) => id >= minTownPriority);
  const townIndex = createIndex(0, townFeatures);

  return range(2 ** z)
    .flatMap(x => range(2 ** z).map(y => ({z, x, y})))
    .map((address): [string, Uint8Array] => [formatTilePath(address), encodeTile(shapeIndexes, townIndex, address)])
    .filter(([, bytes]) => bytes.length > 0);
};

const [naturalEarthDirectory, geoNamesPath] = process.argv.slice(2);
invariant(naturalEarthDirectory, 'The first argument must be the directory of the Natural Earth shapefiles');

const shapeLayers = readNaturalEarthLayers(naturalEarthDirectory);
const towns = readGeoNamesRows(geoNamesPath).filter(({featureCode}) => !EXCLUDED_FEATURE_CODES.has(featureCode));
const entries = STORED_ZOOMS.flatMap(z => encodeLevel(z, shapeLayers, towns));
writeFileSync(OUTPUT_PATH, zipSync(Object.fromEntries(entries), {level: 9, mtime: MODIFICATION_TIME}));
console.log(`Wrote ${entries.length} tiles to ${OUTPUT_PATH}`);
