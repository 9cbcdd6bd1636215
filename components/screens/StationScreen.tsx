import {FC, useCallback} from 'react';
import {RefreshControl} from 'react-native';

import {Disclaimer} from 'components/content/Disclaimer';
import {IconButton} from 'components/content/IconButton';
import {ListGroup} from 'components/content/ListGroup';
import {ListRow} from 'components/content/ListRow';
import {Panel} from 'components/content/Panel';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {StatusMessage} from 'components/content/StatusMessage';
import {ForecastBanner} from 'components/forecast/ForecastBanner';
import {ForecastSources} from 'components/forecast/ForecastSources';
import {ForecastStatus} from 'components/forecast/ForecastStatus';
import {DeleteStationButton} from 'components/stations/DeleteStationButton';
import {LightningPanel} from 'components/stations/LightningPanel';
import {ProviderAccuracyPanel} from 'components/stations/ProviderAccuracyPanel';
import {StationBanner} from 'components/stations/StationBanner';
import {StationChart} from 'components/stations/StationChart';
import {StationListStatus} from 'components/stations/StationListStatus';
import {StationProps} from 'components/stations/StationProps';
import {StationReadings} from 'components/stations/StationReadings';
import {Location} from 'domain/location';
import {describeStation} from 'domain/stations/stationStatus';
import {useForecast} from 'hooks/useForecast';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import {usePollStations, useStation} from 'hooks/useStations';
import {RootScreenProps} from 'routes';

interface ForecastComparisonProps extends StationProps {
  location: Location;
}

const ForecastComparison: FC<ForecastComparisonProps> = ({overview, location}) => {
  const forecastResult = useForecast(location);
  const {forecast, providers} = forecastResult;
  return (
    <>
      <StationChart overview={overview} forecast={forecast} />
      <ForecastBanner location={location} />
      {!forecast && <ForecastStatus result={forecastResult} />}
      <ProviderAccuracyPanel location={location} providers={providers} />
      {forecast && <ForecastSources forecasts={[forecast]} providers={providers} timezone={location.timezone} />}
    </>
  );
};

export const StationScreen: FC<RootScreenProps<'station'>> = ({navigation, route}) => {
  const {stationId} = route.params;
  const overview = useStation(stationId);
  const pollStation = usePollStations(stationId);
  const refreshProps = usePullToRefresh(pollStation);
  const handleEdit = useCallback(() => navigation.navigate('stationForm', {stationId}), [navigation, stationId]);

  if (overview === undefined) {
    return (
      <Screen>
        <ScreenHeader title="Station" />
        <ScreenScrollView>
          <StationListStatus>
            <StatusMessage icon="access-point-off" title="Station deleted" description="You can add it again in More, under Stations." />
          </StationListStatus>
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={overview.station.name}
        subtitle={describeStation(overview)}
        trailing={<IconButton icon="pencil-outline" label="Edit station" onPress={handleEdit} />}
      />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <StationBanner overview={overview} onEdit={handleEdit} onRetry={pollStation} />
        <Panel>
          <StationReadings overview={overview} />
        </Panel>
        <LightningPanel overview={overview} />
        {overview.location ? (
          <ForecastComparison overview={overview} location={overview.location} />
        ) : (
          <>
            <StationChart overview={overview} />
            <ListGroup>
              <ListRow
                icon="link-variant"
                title="Link to a place"
                description="Compare these readings with its forecast"
                onPress={handleEdit}
              />
            </ListGroup>
          </>
        )}
        <DeleteStationButton overview={overview} />
        <Disclaimer />
      </ScreenScrollView>
    </Screen>
  );
};
