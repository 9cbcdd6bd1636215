import {FC, useCallback, useMemo, useState} from 'react';

import {ComparisonChart} from 'components/compare/ComparisonChart';
import {ComparisonTable} from 'components/compare/ComparisonTable';
import {Banner} from 'components/content/Banner';
import {Disclaimer} from 'components/content/Disclaimer';
import {IconButton} from 'components/content/IconButton';
import {Panel} from 'components/content/Panel';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {ForecastBanner} from 'components/forecast/ForecastBanner';
import {ForecastSources} from 'components/forecast/ForecastSources';
import {ForecastStatus} from 'components/forecast/ForecastStatus';
import {SegmentedControl} from 'components/form/SegmentedControl';
import {ProviderAccuracyPanel} from 'components/stations/ProviderAccuracyPanel';
import {COMPARED_VARIABLES, listComparedForecasts} from 'domain/details/providerComparison';
import {getLocalDate} from 'domain/time/localDate';
import {ForecastResult, useForecast} from 'hooks/useForecast';
import {useNow} from 'hooks/useNow';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';
import {RootScreenProps} from 'routes';

const VARIABLE_OPTIONS = COMPARED_VARIABLES.map(variable => ({value: variable, label: variable.title}));

interface ProviderBannersProps {
  result: ForecastResult;
  onOpenSettings: () => void;
}

/** Says why a comparison is incomplete. `ForecastBanner` reports on the preferred provider. */
const ProviderBanners: FC<ProviderBannersProps> = ({result: {forecast, forecasts, providers, refresh}, onOpenSettings}) => {
  if (providers.length === 1) {
    return (
      <Banner
        icon="information-outline"
        title="Only one provider is on"
        description="Comparing needs two"
        actionLabel="Settings"
        onAction={onOpenSettings}
      />
    );
  }
  return providers.slice(1).map(({id, name}) => {
    const fetchedAt = forecasts.find(({provider}) => provider === id)?.fetchedAt;
    const description = fetchedAt === undefined ? 'Not in this comparison' : 'Showing its last forecast';
    return (
      fetchedAt !== forecast?.fetchedAt && (
        <Banner
          key={id}
          icon="alert-circle-outline"
          title={`${name} is unavailable`}
          description={description}
          actionLabel="Retry"
          onAction={refresh}
        />
      )
    );
  });
};

export const ProviderCompareScreen: FC<RootScreenProps<'providerCompare'>> = ({navigation}) => {
  const location = useSelectedLocation();
  const today = getLocalDate(useNow(), location.timezone);
  const forecastResult = useForecast(location);
  const {forecast, forecasts, providers} = forecastResult;
  const comparedForecasts = useMemo(() => listComparedForecasts(providers, forecasts), [providers, forecasts]);
  const [variable, setVariable] = useState(COMPARED_VARIABLES[0]);
  const handleOpenSettings = useCallback(() => navigation.navigate('settings'), [navigation]);

  return (
    <Screen>
      <ScreenHeader
        title="Compare forecasts"
        subtitle={location.name}
        trailing={<IconButton icon="tune-variant" label="Choose providers" onPress={handleOpenSettings} />}
      />
      <ScreenScrollView>
        <ForecastBanner location={location} />
        {forecast ? (
          <>
            <ProviderBanners result={forecastResult} onOpenSettings={handleOpenSettings} />
            <SegmentedControl label="What to compare" options={VARIABLE_OPTIONS} value={variable} onChange={setVariable} />
            <Panel>
              <ComparisonChart forecasts={comparedForecasts} variable={variable} location={location} />
            </Panel>
            <ComparisonTable forecasts={comparedForecasts} variable={variable} today={today} />
            <ProviderAccuracyPanel location={location} providers={providers} />
            <ForecastSources forecasts={forecasts} providers={providers} timezone={location.timezone} />
          </>
        ) : (
          <ForecastStatus result={forecastResult} />
        )}
        <Disclaimer />
      </ScreenScrollView>
    </Screen>
  );
};
