import {ShapeLayerName, TILE_EXTENT, TileAddress} from 'map-page/baseMapFormat';
import {getBaseTile, getStoredZoom} from 'map-page/baseTiles';
import {TILE_SIZE} from 'map-page/CanvasLayer';
import {MapColors} from 'theme/mapColors';

/** A shape is filled unless it has a `lineWidth`. Lengths are in CSS pixels. */
interface ShapeStyle {
  layerName: ShapeLayerName;
  color: keyof MapColors;
  lineWidth?: number;
  lineDash?: number[];
}

/** Drawn below the weather. */
export const GROUND_STYLES: ShapeStyle[] = [
  {layerName: 'land', color: 'land'},
  {layerName: 'urbanAreas', color: 'urbanArea'},
  {layerName: 'roads', color: 'road', lineWidth: 1},
  {layerName: 'rivers', color: 'sea', lineWidth: 1.4},
  {layerName: 'lakes', color: 'sea'},
];

/** Drawn above the weather, which would otherwise hide where it is. */
export const OUTLINE_STYLES: ShapeStyle[] = [
  {layerName: 'land', color: 'coastline', lineWidth: 0.9},
  {layerName: 'lakes', color: 'coastline', lineWidth: 0.6},
  {layerName: 'regionBorders', color: 'regionBorder', lineWidth: 0.7},
  {layerName: 'countryBorders', color: 'countryBorder', lineWidth: 1},
  {layerName: 'disputedBorders', color: 'countryBorder', lineWidth: 1, lineDash: [3, 3]},
];

/** Draws the part of a stored tile that lies in the tile at the given address. */
export const drawBaseTile = (context: CanvasRenderingContext2D, {z, x, y}: TileAddress, styles: ShapeStyle[], colors: MapColors): void => {
  const storedZoom = getStoredZoom(z);
  const tilesPerSide = 2 ** (z - storedZoom);
  const {shapes} = getBaseTile({z: storedZoom, x: Math.floor(x / tilesPerSide), y: Math.floor(y / tilesPerSide)});
  const pixelsPerUnit = (TILE_SIZE * tilesPerSide) / TILE_EXTENT;

  context.translate(-(x % tilesPerSide) * TILE_SIZE, -(y % tilesPerSide) * TILE_SIZE);
  context.scale(pixelsPerUnit, pixelsPerUnit);
  for (const {layerName, color, lineWidth, lineDash = []} of styles) {
    const path = shapes[layerName] ?? new Path2D();
    if (lineWidth === undefined) {
      context.fillStyle = colors[color];
      context.fill(path);
    } else {
      context.strokeStyle = colors[color];
      context.lineWidth = lineWidth / pixelsPerUnit;
      context.setLineDash(lineDash.map(length => length / pixelsPerUnit));
      context.stroke(path);
    }
  }
};
