import {FC, useCallback} from 'react';

import {Disclaimer} from 'components/content/Disclaimer';
import {Panel, PanelHeader} from 'components/content/Panel';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {DailyList} from 'components/details/DailyList';
import {DetailChart} from 'components/details/DetailChart';
import {DetailChips} from 'components/details/DetailChips';
import {ForecastBanner} from 'components/forecast/ForecastBanner';
import {ForecastSources} from 'components/forecast/ForecastSources';
import {ForecastStatus} from 'components/forecast/ForecastStatus';
import {Text} from 'components/text/Text';
import {DETAIL_DEFINITIONS} from 'domain/details/detailDefinitions';
import {DETAIL_HOUR_COUNT, formatTitleWithUnit} from 'domain/details/detailSeries';
import {DetailVariable} from 'domain/detailVariable';
import {useForecast} from 'hooks/useForecast';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';
import {useObservedSeries} from 'hooks/useStations';
import {useUnits} from 'hooks/useUnits';
import {RootScreenProps} from 'routes';

export const DetailScreen: FC<RootScreenProps<'detail'>> = ({navigation, route}) => {
  const {variable} = route.params;
  const definition = DETAIL_DEFINITIONS[variable];
  const location = useSelectedLocation();
  const units = useUnits();
  const forecastResult = useForecast(location);
  const forecast = forecastResult.forecasts.find(({provider}) => provider === route.params.provider) ?? forecastResult.forecast;
  const observations = useObservedSeries(location.stationId, variable);
  const chartTitle = formatTitleWithUnit(`${DETAIL_HOUR_COUNT} hours`, definition.quantity, units);
  const handleVariableChange = useCallback((value: DetailVariable) => navigation.setParams({variable: value}), [navigation]);

  return (
    <Screen>
      <ScreenHeader title={definition.title} subtitle={location.name} />
      <ScreenScrollView>
        <DetailChips value={variable} onChange={handleVariableChange} />
        <ForecastBanner location={location} />
        {forecast ? (
          <>
            <Panel>
              <PanelHeader title={chartTitle} detail="Touch to read a value" />
              <DetailChart variable={variable} location={location} forecast={forecast} observations={observations} />
              {definition.footnote !== undefined && (
                <Text variant="footnote" color="textSecondary">
                  {definition.footnote}
                </Text>
              )}
            </Panel>
            <DailyList definition={definition} forecast={forecast} timezone={location.timezone} />
            <ForecastSources forecasts={[forecast]} providers={forecastResult.providers} timezone={location.timezone} />
          </>
        ) : (
          <ForecastStatus result={forecastResult} />
        )}
        <Disclaimer />
      </ScreenScrollView>
    </Screen>
  );
};
