import {mapValues} from 'es-toolkit';

import {hazardSchema} from 'domain/hazards/hazard';
import {formatBoundingBox} from 'domain/map/boundingBox';
import {ServerClient} from 'network/serverClient';
import {HazardSource} from 'services/HazardSource';
import {GetHazardData, ListHazardsData, ListStrikesData} from 'types/generated';
import {zHazard, zListHazardsResponse, zListStrikesResponse} from 'types/generated/zod.gen';

const hazardResponseSchema = zHazard
  .transform((hazard): unknown => ({...hazard, start: Date.parse(hazard.start), end: hazard.end === null ? null : Date.parse(hazard.end)}))
  .pipe(hazardSchema);

const hazardListResponseSchema = zListHazardsResponse.extend({hazards: hazardResponseSchema.array()});

/** `language` is a BCP 47 tag. It selects among the translations that an alert's issuer provides. */
export const createHttpHazardSource = (client: ServerClient, language: string): HazardSource => ({
  list: async bbox => {
    const params: ListHazardsData['query'] = {bbox: formatBoundingBox(bbox), language};
    const {hazards, coverage} = await client.sendRequest({url: '/hazards', params}, hazardListResponseSchema);
    return {hazards, coverage: mapValues(coverage, ({status}) => status)};
  },

  getHazard: id => {
    const params: GetHazardData['query'] = {language};
    return client.sendRequest({url: `/hazards/${encodeURIComponent(id)}`, params}, hazardResponseSchema);
  },

  listStrikes: async bbox => {
    const params: ListStrikesData['query'] = {bbox: formatBoundingBox(bbox)};
    const {strikes, coverage} = await client.sendRequest({url: '/lightning', params}, zListStrikesResponse);
    return {strikes: strikes.map(strike => ({...strike, time: Date.parse(strike.time)})), coverage: coverage.status};
  },
});
