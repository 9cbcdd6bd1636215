import {Nowcast} from 'domain/nowcast/nowcast';
import {Position} from 'domain/position';
import {Instant} from 'domain/time/instant';
import {api, createQueryFn} from 'store/api';

const nowcastApi = api.injectEndpoints({
  endpoints: build => ({
    getNowcast: build.query<{nowcast: Nowcast | null; fetchedAt: Instant}, Position>({
      queryFn: createQueryFn(async ({clock, nowcastSource}, position) => ({
        nowcast: await nowcastSource.getNowcast(position),
        fetchedAt: clock.getTime(),
      })),
    }),
  }),
});

export const {useGetNowcastQuery} = nowcastApi;
