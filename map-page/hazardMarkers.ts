import {mdiExclamationThick, mdiFire, mdiPulse, mdiWaves, mdiWeatherHurricane} from '@mdi/js';
import {capitalize, sumBy} from 'es-toolkit';
import {LatLng, Layer, Map as LeafletMap, Point} from 'leaflet';

import {HazardKind} from 'domain/hazards/hazard';
import {sendEvent} from 'map-page/bridge';
import {createButtonMarker, createElement, createSvgElement} from 'map-page/elements';
import {findMarkerPosition, MapHazard} from 'map-page/hazardAreas';
import {createSquareBox, LabelLayout, padBox} from 'map-page/LabelLayout';
import {MapScene} from 'map-page/protocol';
import {getUncoveredBounds} from 'map-page/viewport';
import {HAZARD_GLYPH_SIZE, HAZARD_SHAPE_SIZE, HAZARD_SHAPES, ON_SEVERITY_COLOR, SEVERITY_FILL_COLORS} from 'theme/hazardSymbols';
import {MIN_TARGET_SIZE} from 'theme/layout';

const FONT_SIZE = 12;
const MAX_SHOWN_COUNT = 99;
const Z_INDEX_OFFSET = 4000;

const GLYPH_PATHS: Record<HazardKind, string> = {
  storm: mdiWeatherHurricane,
  alert: mdiExclamationThick,
  fire: mdiFire,
  flood: mdiWaves,
  earthquake: mdiPulse,
};

interface Cluster {
  position: LatLng;
  center: Point;
  /** Most severe first. */
  hazards: [MapHazard, ...MapHazard[]];
}

/** Merges markers that would overlap, because several warnings often share one area. */
const clusterHazards = (map: LeafletMap, {hazards, insets}: MapScene): Cluster[] => {
  const view = padBox(getUncoveredBounds(map, insets), -MIN_TARGET_SIZE / 2);
  const clusters: Cluster[] = [];
  for (const hazard of hazards) {
    const position = findMarkerPosition(map, hazard, view);
    const center = map.latLngToContainerPoint(position);
    const cluster = clusters.find(candidate => candidate.center.distanceTo(center) < MIN_TARGET_SIZE);
    if (cluster) {
      cluster.hazards.push(hazard);
    } else {
      clusters.push({position, center, hazards: [hazard]});
    }
  }
  return clusters;
};

const createSymbol = ({kind, severity}: MapHazard): SVGElement => {
  const {path, glyphCenterY} = HAZARD_SHAPES[kind];
  const glyphOrigin = {x: (HAZARD_SHAPE_SIZE - HAZARD_GLYPH_SIZE) / 2, y: glyphCenterY - HAZARD_GLYPH_SIZE / 2};
  return createSvgElement(
    'svg',
    {class: 'hazard-symbol', viewBox: `0 0 ${HAZARD_SHAPE_SIZE} ${HAZARD_SHAPE_SIZE}`},
    createSvgElement('path', {class: 'hazard-shape', d: path, fill: SEVERITY_FILL_COLORS[severity]}),
    createSvgElement(
      'svg',
      {...glyphOrigin, width: HAZARD_GLYPH_SIZE, height: HAZARD_GLYPH_SIZE, viewBox: '0 0 24 24'},
      createSvgElement('path', {d: GLYPH_PATHS[kind], fill: ON_SEVERITY_COLOR}),
    ),
  );
};

const createClusterElement = ({center, hazards}: Cluster, selectedHazardId: string | null, layout: LabelLayout): HTMLElement => {
  const [mostSevere] = hazards;
  const severityLabel = capitalize(mostSevere.severity);
  const hazardCount = sumBy(hazards, hazard => hazard.hazardCount);
  const element = createElement(hazards.some(({id}) => id === selectedHazardId) ? 'hazard selected' : 'hazard', createSymbol(mostSevere));
  element.setAttribute('aria-label', `${mostSevere.title}, ${severityLabel}${hazardCount > 1 ? `, and ${hazardCount - 1} more` : ''}`);
  if (hazardCount > 1) {
    element.append(createElement('hazard-count', hazardCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(hazardCount)));
  }
  const labelBox = layout.estimateTextBox(center.add([MIN_TARGET_SIZE / 2, 0]), severityLabel, FONT_SIZE);
  if (layout.isFree(labelBox)) {
    layout.reserveBox(padBox(labelBox, FONT_SIZE / 2));
    element.append(createElement('hazard-severity', severityLabel));
  }
  return element;
};

export const createHazardMarkers = (map: LeafletMap, scene: MapScene, layout: LabelLayout): Layer[] => {
  const clusters = clusterHazards(map, scene);
  clusters.forEach(({center}) => layout.reserveBox(createSquareBox(center, MIN_TARGET_SIZE)));
  return clusters.map(cluster =>
    createButtonMarker(cluster.position, createClusterElement(cluster, scene.selectedHazardId, layout), Z_INDEX_OFFSET, () =>
      sendEvent({type: 'hazardsPressed', hazardIds: cluster.hazards.map(({id}) => id)}),
    ),
  );
};

/** Pans the map if the app's sheet covers the selected hazard. */
export const revealSelectedHazard = (map: LeafletMap, {hazards, selectedHazardId, insets}: MapScene): void => {
  const hazard = hazards.find(({id}) => id === selectedHazardId);
  if (hazard) {
    map.panInside(findMarkerPosition(map, hazard, getUncoveredBounds(map, {top: 0, bottom: 0})), {
      paddingTopLeft: [MIN_TARGET_SIZE, insets.top + MIN_TARGET_SIZE],
      paddingBottomRight: [MIN_TARGET_SIZE, insets.bottom + MIN_TARGET_SIZE],
    });
  }
};
