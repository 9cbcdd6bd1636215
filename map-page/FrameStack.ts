import {Map as LeafletMap, TileLayer, tileLayer} from 'leaflet';

import {sendEvent} from 'map-page/bridge';
import {PLACEHOLDER_TILE_URL} from 'map-page/placeholderTile';

interface Frame {
  layer: TileLayer;
  hasFailedTiles: boolean;
}

/**
 * Holds one tile layer per frame, all but one of them transparent. A frame replaces the previous one only when its tiles have
 * loaded, so the animation never flickers. The other frames load one at a time, so they cannot delay the visible one.
 */
export class FrameStack {
  private readonly frames = new Map<string, Frame>();
  private templates: string[] = [];
  private requestedTemplate: string | null = null;
  private shownTemplate: string | null = null;
  private isMapMoving = false;

  constructor(
    private readonly map: LeafletMap,
    private readonly zIndex: number,
  ) {
    map.on('movestart', () => {
      this.isMapMoving = true;
      // Otherwise every hidden frame would request tiles throughout the gesture.
      this.removeFrames(template => template !== this.shownTemplate && template !== this.requestedTemplate);
    });
    map.on('moveend', () => {
      this.isMapMoving = false;
      // The layers start loading in their own handlers of this event, which run after this one.
      queueMicrotask(() => this.updateFrames());
    });
  }

  /** Also requests again the frames that have failed tiles. */
  setTemplates(templates: string[]): void {
    this.templates = templates;
    for (const frame of this.frames.values()) {
      if (frame.hasFailedTiles) {
        frame.hasFailedTiles = false;
        frame.layer.redraw();
      }
    }
  }

  showFrame(template: string | null): void {
    this.requestedTemplate = template;
    this.updateFrames();
  }

  private updateFrames(): void {
    const template = this.requestedTemplate;
    if (template === null) {
      this.removeFrames(() => true);
      return;
    }
    const frame = this.frames.get(template) ?? this.addFrame(template);
    if (!frame.layer.isLoading()) {
      this.shownTemplate = template;
      this.frames.forEach(({layer}) => layer.setOpacity(layer === frame.layer ? 1 : 0));
      sendEvent({type: 'frameShown', tileUrlTemplate: template, hasFailedTiles: frame.hasFailedTiles});
    }
    this.removeFrames(candidate => ![template, this.shownTemplate, ...this.templates].includes(candidate));
    this.preloadFrameAfter(template);
  }

  private preloadFrameAfter(template: string): void {
    const isBusy = this.isMapMoving || [...this.frames.values()].some(({layer}) => layer.isLoading());
    const laterTemplates = this.templates.slice(this.templates.indexOf(template) + 1);
    const nextTemplate = [...laterTemplates, ...this.templates].find(candidate => !this.frames.has(candidate));
    if (!isBusy && nextTemplate !== undefined) {
      this.addFrame(nextTemplate);
    }
  }

  private addFrame(template: string): Frame {
    const layer = tileLayer(template, {
      opacity: 0,
      zIndex: this.zIndex,
      errorTileUrl: PLACEHOLDER_TILE_URL,
      keepBuffer: 1,
      updateWhenIdle: false,
      updateWhenZooming: false,
    });
    const frame = {layer, hasFailedTiles: false};
    layer.on('tileerror', () => {
      frame.hasFailedTiles = true;
    });
    // Leaflet still uses the layer after this event, so it must not be removed from within the handler.
    layer.on('load', () => queueMicrotask(() => this.updateFrames()));
    this.frames.set(template, frame);
    layer.addTo(this.map);
    return frame;
  }

  private removeFrames(shouldRemove: (template: string) => boolean): void {
    for (const [template, {layer}] of this.frames) {
      if (shouldRemove(template)) {
        layer.remove();
        this.frames.delete(template);
      }
    }
  }
}
