import {bounds, CRS, latLng, Point} from 'leaflet';

import {findAgeBandIndex, Strike} from 'domain/map/lightning';
import {Instant} from 'domain/time/instant';
import {TileAddress} from 'map-page/baseMapFormat';
import {TILE_SIZE} from 'map-page/CanvasLayer';
import {STRIKE_OUTLINE_COLOR, STRIKE_PATH, STRIKE_STYLES} from 'theme/mapColors';

const BOLT_RADIUS = 10;
const BOLT_PATH = new Path2D(STRIKE_PATH);
const BUFFERED_TILE_BOUNDS = bounds([-BOLT_RADIUS, -BOLT_RADIUS], [TILE_SIZE + BOLT_RADIUS, TILE_SIZE + BOLT_RADIUS]);

const projectToTile = ({lat, lon}: Strike, {z, x, y}: TileAddress): Point =>
  CRS.EPSG3857.latLngToPoint(latLng(lat, lon), z).subtract([x * TILE_SIZE, y * TILE_SIZE]);

/** `strikes` must be ordered oldest first, so that the newest are on top. */
export const drawStrikeTile = (context: CanvasRenderingContext2D, address: TileAddress, strikes: Strike[], time: Instant): void => {
  context.strokeStyle = STRIKE_OUTLINE_COLOR;
  for (const strike of strikes) {
    const style = STRIKE_STYLES[findAgeBandIndex(strike, time)];
    const center = style && projectToTile(strike, address);
    if (center && BUFFERED_TILE_BOUNDS.contains(center)) {
      context.save();
      context.transform(style.scale, 0, 0, style.scale, center.x, center.y);
      context.fillStyle = style.color;
      context.fill(BOLT_PATH);
      context.stroke(BOLT_PATH);
      context.restore();
    }
  }
};
