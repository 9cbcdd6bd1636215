import {compact} from 'es-toolkit';
import {FC, useCallback} from 'react';

import {ListGroup} from 'components/content/ListGroup';
import {ListRow} from 'components/content/ListRow';
import {RequestStatus} from 'components/content/RequestStatus';
import {StatusMessage} from 'components/content/StatusMessage';
import {useLocationSearch} from 'hooks/useLocationSearch';
import {GeocodeResult} from 'types/generated';

interface SearchResultRowProps {
  result: GeocodeResult;
  onSelect: (result: GeocodeResult) => unknown;
}

const SearchResultRow: FC<SearchResultRowProps> = ({result, onSelect}) => {
  const handlePress = useCallback(() => void onSelect(result), [onSelect, result]);
  return (
    <ListRow
      icon="map-marker-outline"
      title={result.name}
      description={compact([result.region, result.country]).join(', ')}
      onPress={handlePress}
    />
  );
};

interface SearchResultsProps extends Pick<SearchResultRowProps, 'onSelect'> {
  text: string;
}

export const SearchResults: FC<SearchResultsProps> = ({text, onSelect}) => {
  const {results, isLoading, failure, retry} = useLocationSearch(text);

  if (text === '') {
    return (
      <StatusMessage
        icon="map-search-outline"
        title="Where do you go outdoors?"
        description="Type a town, such as Lisbon or Springfield, IL, or coordinates, such as 38.72, -9.14."
      />
    );
  }
  if (results.length > 0) {
    return (
      <ListGroup footer="Place names: GeoNames, CC BY 4.0">
        {results.map(result => (
          <SearchResultRow key={`${result.name} ${result.lat} ${result.lon}`} result={result} onSelect={onSelect} />
        ))}
      </ListGroup>
    );
  }
  if (failure?.kind === 'invalidRequest') {
    return (
      <StatusMessage
        icon="crosshairs-question"
        title="Those coordinates are out of range"
        description="Latitude comes first, from -90 to 90, then longitude, from -180 to 180."
      />
    );
  }
  if (isLoading || failure) {
    return <RequestStatus isLoading={isLoading} failure={failure} failureTitle="Search unavailable" onRetry={retry} />;
  }
  return (
    <StatusMessage icon="map-marker-question-outline" title="No places found" description="Check the spelling, or try a nearby town." />
  );
};
