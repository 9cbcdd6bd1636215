import {findHazardReport, replaceHazardReport} from 'database/hazardRepository';
import {Hazard} from 'domain/hazards/hazard';
import {HazardArea, HazardReport} from 'domain/hazards/hazardReport';
import {logger} from 'logging/logger';
import {Services} from 'services';
import {api, createQueryFn} from 'store/api';

const fetchHazardReport = async (
  {clock, database, hazardSource}: Services,
  {locationId, boundingBox}: HazardArea,
): Promise<HazardReport> => {
  const report = {...(await hazardSource.list(boundingBox)), boundingBox, fetchedAt: clock.getTime()};
  // A full disk must not hide a warning that has arrived.
  await database
    .runTransaction(transaction => replaceHazardReport(transaction, locationId, report))
    .catch((error: unknown) => logger.warn(`Cannot cache hazards: ${String(error)}`));
  return report;
};

export const hazardsApi = api.injectEndpoints({
  endpoints: build => ({
    fetchHazardReport: build.query<HazardReport, HazardArea>({
      queryFn: createQueryFn(fetchHazardReport),
    }),
    getCachedHazardReport: build.query<HazardReport | null, HazardArea['locationId']>({
      queryFn: createQueryFn(({database}, locationId) => database.runTransaction(transaction => findHazardReport(transaction, locationId))),
      // A fetch replaces the stored report without updating this result.
      keepUnusedDataFor: 0,
      providesTags: (_report, _error, locationId) => (locationId === null ? [] : ['Location']),
    }),
    getHazard: build.query<Hazard, string>({
      queryFn: createQueryFn(({hazardSource}, id) => hazardSource.getHazard(id)),
    }),
  }),
});

export const {useFetchHazardReportQuery, useGetCachedHazardReportQuery, useGetHazardQuery} = hazardsApi;
