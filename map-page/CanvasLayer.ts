import {Coords, GridLayer, GridLayerOptions} from 'leaflet';

import {TileAddress} from 'map-page/baseMapFormat';

/** In CSS pixels. */
export const TILE_SIZE = 256;

// A ratio of 3 looks no sharper at arm's length, and takes more than twice the memory.
const MAX_PIXEL_RATIO = 2;

type TileRenderer = (context: CanvasRenderingContext2D, address: TileAddress) => void;

/** A layer whose tiles are drawn by a function, in CSS pixels from the tile's corner. */
export class CanvasLayer extends GridLayer {
  private renderTile: TileRenderer | null = null;

  constructor(options: GridLayerOptions) {
    super({updateWhenIdle: false, keepBuffer: 1, ...options});
    // iOS limits the total size of all canvases, and counts a detached one until it is garbage collected.
    this.on('tileunload', ({tile}) => {
      tile.width = 0;
    });
  }

  /** Null leaves the layer empty. */
  setRenderer(renderTile: TileRenderer | null): void {
    if (renderTile !== this.renderTile) {
      this.renderTile = renderTile;
      this.redraw();
    }
  }

  protected override createTile(address: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    const context = this.renderTile && canvas.getContext('2d');
    if (context) {
      const pixelRatio = Math.min(Math.ceil(window.devicePixelRatio), MAX_PIXEL_RATIO);
      canvas.width = canvas.height = TILE_SIZE * pixelRatio;
      context.scale(pixelRatio, pixelRatio);
      context.lineJoin = 'round';
      this.renderTile?.(context, address);
    }
    return canvas;
  }
}
