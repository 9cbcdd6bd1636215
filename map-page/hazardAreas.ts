import {maxBy} from 'es-toolkit';
import {Bounds, bounds, LatLng, latLng, Layer, Map as LeafletMap, polygon, PolyUtil} from 'leaflet';

import {SEVERITIES} from 'domain/hazards/hazard';
import {createSvgElement} from 'map-page/elements';
import {MapScene} from 'map-page/protocol';
import {convertToNearestLatLng, getWorldOffset} from 'map-page/viewport';
import {getSeverityAccentColor, SEVERITY_FILL_COLORS} from 'theme/hazardSymbols';

const HATCH_SPACING = 9;

export type MapHazard = MapScene['hazards'][number];

/** The fills of the areas. Hatching leaves the radar below it readable. */
export const createHatchPatterns = (): SVGElement => {
  const size = {width: HATCH_SPACING, height: HATCH_SPACING};
  const patterns = SEVERITIES.map(severity =>
    createSvgElement(
      'pattern',
      {
        ...size,
        id: `hatch-${severity}`,
        patternUnits: 'userSpaceOnUse',
        patternTransform: 'rotate(45)',
        fill: SEVERITY_FILL_COLORS[severity],
      },
      createSvgElement('rect', {...size, opacity: 0.12}),
      createSvgElement('rect', {...size, width: 1.5, opacity: 0.6}),
    ),
  );
  return createSvgElement('svg', {width: 0, height: 0, 'aria-hidden': 'true'}, ...patterns);
};

/** Each polygon is a list of rings, the outer one first. */
const listPolygons = (map: LeafletMap, {geometry}: MapHazard): LatLng[][][] =>
  (geometry.type === 'MultiPolygon' ? geometry.coordinates : []).map(rings => {
    const worldOffset = getWorldOffset(map, rings[0]?.[0]?.[0] ?? 0);
    return rings.map(ring => ring.map(([lon, lat]) => latLng(lat, lon + worldOffset)));
  });

export const createHazardAreas = (map: LeafletMap, {hazards, selectedHazardId, isDark}: MapScene): Layer[] =>
  hazards
    .filter(({geometry}) => geometry.type === 'MultiPolygon')
    .map(hazard =>
      polygon(listPolygons(map, hazard), {
        color: getSeverityAccentColor(hazard.severity, isDark),
        weight: hazard.id === selectedHazardId ? 3 : 1.5,
        fillColor: `url(#hatch-${hazard.severity})`,
        fillOpacity: 1,
        interactive: false,
      }),
    )
    // The most severe area is added last, and so drawn on top.
    .reverse();

/** The hazard's own marker position or, if that is outside `view`, the centre of the part of its area that is inside. */
export const findMarkerPosition = (map: LeafletMap, hazard: MapHazard, view: Bounds): LatLng => {
  const position = convertToNearestLatLng(map, hazard.marker);
  if (view.contains(map.latLngToContainerPoint(position))) {
    return position;
  }
  const visibleParts = listPolygons(map, hazard)
    .map(([outerRing = []]) => outerRing.map(vertex => map.latLngToContainerPoint(vertex)))
    .map(points => bounds(PolyUtil.clipPolygon(points, view)))
    .filter(box => box.isValid());
  const largestPart = maxBy(visibleParts, box => box.getSize().x * box.getSize().y);
  return largestPart ? map.containerPointToLatLng(largestPart.getCenter()) : position;
};
