import {range} from 'es-toolkit';
import {Layer, Map as LeafletMap, Point, point} from 'leaflet';

import {TILE_EXTENT} from 'map-page/baseMapFormat';
import {getBaseTile, getStoredZoom} from 'map-page/baseTiles';
import {TILE_SIZE} from 'map-page/CanvasLayer';
import {createElement, createMarker} from 'map-page/elements';
import {LabelLayout, padBox} from 'map-page/LabelLayout';

const FONT_SIZE = 12;
/** Kept free around each label, so that the names leave the weather visible. */
const LABEL_SPACING = 30;
/** Labels this far outside the screen are placed too, so that they are there when a pan begins. */
const VIEWPORT_MARGIN = 120;

interface TownLabel {
  name: string;
  priority: number;
  /** In pixels from the north-west corner of the world. */
  worldPoint: Point;
}

const listTownsInView = (map: LeafletMap): TownLabel[] => {
  const view = padBox(map.getPixelBounds(), VIEWPORT_MARGIN);
  const z = getStoredZoom(map.getZoom());
  const tileCount = 2 ** z;
  const tileSize = TILE_SIZE * 2 ** (map.getZoom() - z);
  const listTileIndexes = (axis: 'x' | 'y'): number[] =>
    range(Math.floor(view.getTopLeft()[axis] / tileSize), Math.ceil(view.getBottomRight()[axis] / tileSize));

  const listTownsOfTile = (column: number, row: number): TownLabel[] =>
    getBaseTile({z, x: ((column % tileCount) + tileCount) % tileCount, y: row}).towns.map(({name, priority, x, y}) => ({
      name,
      priority,
      worldPoint: point(column + x / TILE_EXTENT, row + y / TILE_EXTENT).multiplyBy(tileSize),
    }));

  return listTileIndexes('x')
    .flatMap(column => listTileIndexes('y').flatMap(row => listTownsOfTile(column, row)))
    .filter(({worldPoint}) => view.contains(worldPoint));
};

/** Labels the largest towns for which `layout` has room. */
export const createTownLabels = (map: LeafletMap, layout: LabelLayout): Layer[] => {
  const origin = map.getPixelBounds().getTopLeft();
  const labels: Layer[] = [];
  for (const {name, worldPoint} of listTownsInView(map).sort((first, second) => second.priority - first.priority)) {
    const box = layout.estimateTextBox(worldPoint.subtract(origin), name, FONT_SIZE);
    if (layout.isFree(box)) {
      layout.reserveBox(padBox(box, LABEL_SPACING));
      labels.push(createMarker(map.unproject(worldPoint), createElement('town', name)));
    }
  }
  return labels;
};
