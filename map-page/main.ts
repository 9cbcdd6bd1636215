import {layerGroup, map as createLeafletMap} from 'leaflet';

import {MAX_ZOOM, MIN_ZOOM} from 'domain/map/camera';
import {createAnnotations, createCallout} from 'map-page/annotations';
import {drawBaseTile, GROUND_STYLES, OUTLINE_STYLES} from 'map-page/baseMap';
import {sendEvent, subscribeToSceneUpdates} from 'map-page/bridge';
import {CanvasLayer} from 'map-page/CanvasLayer';
import {FrameStack} from 'map-page/FrameStack';
import {createHatchPatterns} from 'map-page/hazardAreas';
import {revealSelectedHazard} from 'map-page/hazardMarkers';
import {EMPTY_SCENE, MapScene, SceneUpdate} from 'map-page/protocol';
import {drawStrikeTile} from 'map-page/strikes';
import {convertToPosition, getCamera, getViewport, setCamera} from 'map-page/viewport';
import {DARK_COLORS, LIGHT_COLORS} from 'theme/colors';
import {getMapColors} from 'theme/mapColors';

const Z_INDEXES = {ground: 1, frames: 2, outlines: 3, strikes: 4};

const map = createLeafletMap('map', {
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
  // The map ends at the poles, but repeats to the east and west.
  maxBounds: [
    [-90, -Infinity],
    [90, Infinity],
  ],
  maxBoundsViscosity: 1,
  bounceAtZoomLimits: false,
  fadeAnimation: false,
  attributionControl: false,
  zoomControl: false,
  // iOS has no contextmenu event, and Leaflet emulates it by default only if the user agent names Safari, which a WebView's does not.
  tapHold: true,
});
const groundLayer = new CanvasLayer({zIndex: Z_INDEXES.ground}).addTo(map);
const frameStack = new FrameStack(map, Z_INDEXES.frames);
const outlineLayer = new CanvasLayer({zIndex: Z_INDEXES.outlines}).addTo(map);
const strikeLayer = new CanvasLayer({zIndex: Z_INDEXES.strikes}).addTo(map);
const annotationGroup = layerGroup().addTo(map);
const calloutGroup = layerGroup().addTo(map);

let scene = EMPTY_SCENE;

const renderTheme = (): void => {
  const mapColors = getMapColors(scene.isDark);
  const variables = {...(scene.isDark ? DARK_COLORS : LIGHT_COLORS), ...mapColors, fontScale: String(scene.fontScale)};
  Object.entries(variables).forEach(([name, value]) => document.documentElement.style.setProperty(`--${name}`, value));
  groundLayer.setRenderer((context, address) => drawBaseTile(context, address, GROUND_STYLES, mapColors));
  outlineLayer.setRenderer((context, address) => drawBaseTile(context, address, OUTLINE_STYLES, mapColors));
};

const renderStrikes = (): void => {
  const {strikes, strikeTime} = scene;
  strikeLayer.setRenderer(strikes.length > 0 ? (context, address) => drawStrikeTile(context, address, strikes, strikeTime) : null);
};

const renderAnnotations = (): void => {
  annotationGroup.clearLayers();
  createAnnotations(map, scene).forEach(layer => annotationGroup.addLayer(layer));
};

const renderCallout = (): void => {
  calloutGroup.clearLayers();
  if (scene.callout) {
    calloutGroup.addLayer(createCallout(map, scene.callout));
  }
};

/** Each function runs when an update contains one of its fields. */
const RENDERERS: [(keyof MapScene)[], () => void][] = [
  [['isDark', 'fontScale'], renderTheme],
  [['tileUrlTemplates'], () => frameStack.setTemplates(scene.tileUrlTemplates)],
  [['tileUrlTemplates', 'visibleTileUrlTemplate'], () => frameStack.showFrame(scene.visibleTileUrlTemplate)],
  [['strikes', 'strikeTime'], renderStrikes],
  [['isDark', 'fontScale', 'insets', 'locations', 'hazards', 'selectedHazardId'], renderAnnotations],
  [['selectedHazardId'], () => revealSelectedHazard(map, scene)],
  [['callout'], renderCallout],
];

const applyUpdate = ({camera, ...changes}: SceneUpdate): void => {
  scene = {...scene, ...changes};
  if (camera) {
    setCamera(map, camera, scene.insets);
  }
  RENDERERS.filter(([fieldNames]) => fieldNames.some(name => name in changes)).forEach(([, render]) => render());
};

map.on('moveend', () => {
  renderAnnotations();
  renderCallout();
  sendEvent({type: 'cameraChanged', camera: getCamera(map, scene.insets), viewport: getViewport(map)});
});
map.on('click', ({latlng}) => sendEvent({type: 'mapPressed', position: convertToPosition(latlng)}));
map.on('contextmenu', ({latlng}) => sendEvent({type: 'mapLongPressed', position: convertToPosition(latlng)}));

document.body.append(createHatchPatterns());
subscribeToSceneUpdates(applyUpdate);
