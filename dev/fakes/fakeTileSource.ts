import {range} from 'es-toolkit';

import {respondIfOnline} from 'dev/fakes/fakeConnectivity';
import {isPrecipitationLayer, LayerFrame, Legend, selectFrame, TileLayerName} from 'domain/map/mapLayer';
import {HOUR_MS, Instant, MINUTE_MS} from 'domain/time/instant';
import {Clock} from 'services/Clock';
import {Connectivity} from 'services/Connectivity';
import {TileSource} from 'services/TileSource';

const LOW_COLOR = '#A9DBF8';
const HIGH_COLOR = '#3A43B5';

interface FakeLayer {
  intervalMs: number;
  /** Counted from the last multiple of `intervalMs`. */
  frameIndexes: number[];
  lowValue: number;
  highValue: number;
}

const MODEL_FRAMES = {intervalMs: HOUR_MS, frameIndexes: range(-2, 4)};

const LAYERS: Record<TileLayerName, FakeLayer> = {
  radar: {intervalMs: 10 * MINUTE_MS, frameIndexes: range(-12, 1), lowValue: 0.1, highValue: 5},
  nowcast: {intervalMs: 10 * MINUTE_MS, frameIndexes: range(1, 13), lowValue: 0.1, highValue: 5},
  wind: {...MODEL_FRAMES, lowValue: 0, highValue: 40},
  waves: {...MODEL_FRAMES, lowValue: 0, highValue: 3},
  temperature: {...MODEL_FRAMES, lowValue: 0, highValue: 20},
  humidity: {...MODEL_FRAMES, lowValue: 40, highValue: 90},
  pressure: {...MODEL_FRAMES, lowValue: 1000, highValue: 1020},
};

/** Every tile shows the same disc, which crosses it in four hours. */
const createTileUrl = (time: Instant): string => {
  const center = `cx="${64 + ((time % (4 * HOUR_MS)) / (4 * HOUR_MS)) * 128}" cy="128"`;
  const discs = `<circle ${center} r="60" fill="${LOW_COLOR}"/><circle ${center} r="24" fill="${HIGH_COLOR}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" id="frame-${time}" width="256" height="256" opacity="0.8">${discs}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
};

const listFrames = (layerName: TileLayerName, now: Instant): LayerFrame[] => {
  const {intervalMs, frameIndexes, lowValue, highValue} = LAYERS[layerName];
  const stops = [
    {value: lowValue, color: LOW_COLOR},
    {value: highValue, color: HIGH_COLOR},
  ];
  const legend: Legend = {isContinuous: !isPrecipitationLayer(layerName), stops, snowStops: [], noCoverageColor: null};
  return frameIndexes
    .map(index => (Math.floor(now / intervalMs) + index) * intervalMs)
    .map(time => ({layerName, id: String(time), time, tileUrlTemplate: createTileUrl(time), legend, attribution: 'Fake tiles'}));
};

export interface FakeTileSource extends TileSource {
  unavailableLayerNames: Set<TileLayerName>;
}

export const createFakeTileSource = (clock: Clock, connectivity: Connectivity): FakeTileSource => {
  const unavailableLayerNames = new Set<TileLayerName>();
  return {
    unavailableLayerNames,
    layer: (name, time) =>
      respondIfOnline(connectivity, () => (unavailableLayerNames.has(name) ? null : selectFrame(listFrames(name, clock.getTime()), time))),
    getValue: name =>
      respondIfOnline(connectivity, () => ({value: LAYERS[name].highValue, windDir: name === 'wind' ? 315 : null, isSnow: false})),
  };
};
