import {useDebounce} from 'use-debounce';

import {Failure} from 'services/ServiceError';
import {useSearchLocationsQuery} from 'store/geocoderApi';
import {GeocodeResult} from 'types/generated';

const DEBOUNCE_DELAY_MS = 150;

export interface LocationSearchResult {
  /** The previous text's results stay until the new ones arrive, so that the list does not flicker while typing. */
  results: GeocodeResult[];
  isLoading: boolean;
  failure: Failure | undefined;
  retry: () => unknown;
}

export const useLocationSearch = (text: string): LocationSearchResult => {
  const [debouncedText] = useDebounce(text, DEBOUNCE_DELAY_MS);
  const {data, error, isFetching, refetch} = useSearchLocationsQuery(debouncedText, {skip: debouncedText === ''});
  return {
    results: error || debouncedText === '' ? [] : (data ?? []),
    isLoading: isFetching || text !== debouncedText,
    failure: error as Failure | undefined,
    retry: refetch,
  };
};
