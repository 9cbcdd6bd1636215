import {api, createQueryFn} from 'store/api';
import {GeocodeResult} from 'types/generated';

const geocoderApi = api.injectEndpoints({
  endpoints: build => ({
    searchLocations: build.query<GeocodeResult[], string>({
      queryFn: createQueryFn(({geocoder}, text) => geocoder.search(text)),
    }),
  }),
});

export const {useSearchLocationsQuery} = geocoderApi;
