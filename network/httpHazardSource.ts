import {mapValues} from 'es-toolkit';
import {z} from 'zod';

import {hazardSchema} from 'domain/hazards/hazard';
import {markCoverageIncomplete} from 'domain/hazards/hazardReport';
import {formatBoundingBox} from 'domain/map/boundingBox';
import {ServerClient} from 'network/serverClient';
import {HazardSource} from 'services/HazardSource';
import {GetHazardData, ListHazardsData, ListStrikesData} from 'types/generated';
import {zCoverageStatus, zHazard, zHazardCoverage, zListStrikesResponse} from 'types/generated/zod.gen';
import {parseValidItems} from 'utils/parseValidItems';

// A newer server can add enum values. Each fallback keeps the hazard visible and never understates it.
const hazardResponseSchema = zHazard
  .extend({
    kind: zHazard.shape.kind.catch('alert'),
    severity: zHazard.shape.severity.catch('severe'),
    geometry: zHazard.shape.geometry.nullable().catch(null),
  })
  .transform((hazard): unknown => ({
    ...hazard,
    start: Date.parse(hazard.start),
    end: hazard.end === null ? null : Date.parse(hazard.end),
    geometry: hazard.geometry ?? {type: 'Point', coordinates: [hazard.marker.lon, hazard.marker.lat]},
  }))
  .pipe(hazardSchema);

const coverageResponseSchema = z.object({status: zCoverageStatus.catch('incomplete')}).transform(({status}) => status);

const hazardListResponseSchema = z.object({
  hazards: z.unknown().array(),
  coverage: z.object(mapValues(zHazardCoverage.shape, () => coverageResponseSchema)),
});

const strikeListResponseSchema = zListStrikesResponse.extend({coverage: coverageResponseSchema});

/** `language` is a BCP 47 tag. It selects among the translations that an alert's issuer provides. */
export const createHttpHazardSource = (client: ServerClient, language: string): HazardSource => ({
  list: async bbox => {
    const params: ListHazardsData['query'] = {bbox: formatBoundingBox(bbox), language};
    const response = await client.sendRequest({url: '/hazards', params}, hazardListResponseSchema);
    const hazards = parseValidItems(hazardResponseSchema, response.hazards);
    return {
      hazards,
      coverage: hazards.length < response.hazards.length ? mapValues(response.coverage, markCoverageIncomplete) : response.coverage,
    };
  },

  getHazard: id => {
    const params: GetHazardData['query'] = {language};
    return client.sendRequest({url: `/hazards/${encodeURIComponent(id)}`, params}, hazardResponseSchema);
  },

  listStrikes: async bbox => {
    const params: ListStrikesData['query'] = {bbox: formatBoundingBox(bbox)};
    const {strikes, coverage} = await client.sendRequest({url: '/lightning', params}, strikeListResponseSchema);
    return {strikes: strikes.map(strike => ({...strike, time: Date.parse(strike.time)})), coverage};
  },
});
