import {execFileSync} from 'node:child_process';
import path from 'node:path';

import {mapValues} from 'es-toolkit';
import type {Feature, FeatureCollection, Geometry} from 'geojson';

import {ShapeLayerName} from 'map-page/baseMapFormat';

// Run through npx, because it is large and only this script needs it.
const MAPSHAPER_PACKAGE = 'mapshaper@0.8.14';
const MAX_OUTPUT_BYTES = 500_000_000;

const BORDERS_FILE = 'cultural/ne_10m_admin_0_boundary_lines_land';
const IS_AGREED_BORDER = 'FEATURECLA.startsWith("International")';

export type ShapeFeature = Feature<Geometry, {minZoom: number}>;

interface ShapeSource {
  file: string;
  /** Mapshaper commands. */
  commands: string[];
  /** A mapshaper expression for the lowest zoom level that shows a feature. */
  minZoom: string;
}

const SHAPE_SOURCES: Record<ShapeLayerName, ShapeSource> = {
  land: {file: 'physical/ne_10m_land', commands: ['-filter', 'featurecla != "Null island"', '-explode'], minZoom: '0'},
  urbanAreas: {file: 'cultural/ne_10m_urban_areas', commands: ['-simplify', 'interval=600'], minZoom: '7'},
  lakes: {file: 'physical/ne_10m_lakes', commands: [], minZoom: 'min_zoom'},
  rivers: {file: 'physical/ne_10m_rivers_lake_centerlines', commands: [], minZoom: 'min_zoom + 1'},
  roads: {file: 'cultural/ne_10m_roads', commands: ['-filter', 'featurecla == "Road" && !/Ferry/.test(type)'], minZoom: 'min_zoom + 3'},
  regionBorders: {
    file: 'cultural/ne_10m_admin_1_states_provinces_lakes',
    commands: ['-innerlines', 'where=A.adm0_a3 == B.adm0_a3'],
    minZoom: '5',
  },
  countryBorders: {file: BORDERS_FILE, commands: ['-filter', IS_AGREED_BORDER], minZoom: '0'},
  disputedBorders: {file: BORDERS_FILE, commands: ['-filter', `!${IS_AGREED_BORDER}`], minZoom: '0'},
};

const readFeatures = (directory: string, {file, commands, minZoom}: ShapeSource): ShapeFeature[] => {
  const outputCommands = ['-each', `minZoom = ${minZoom}`, '-filter-fields', 'minZoom', '-o', '-', 'format=geojson'];
  const output = execFileSync(
    'npx',
    ['--yes', '--ignore-scripts', MAPSHAPER_PACKAGE, path.join(directory, `${file}.shp`), ...commands, ...outputCommands],
    {encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES},
  );
  return (JSON.parse(output) as FeatureCollection<Geometry, ShapeFeature['properties']>).features;
};

/** `directory` holds Natural Earth's 1:10m shapefiles in the subdirectories `physical` and `cultural`. */
export const readNaturalEarthLayers = (directory: string): Record<ShapeLayerName, ShapeFeature[]> =>
  mapValues(SHAPE_SOURCES, source => readFeatures(directory, source));
