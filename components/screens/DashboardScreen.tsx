import {FC} from 'react';

import {Disclaimer} from 'components/content/Disclaimer';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {DashboardCard} from 'components/dashboard/DashboardCard';
import {ForecastBanner} from 'components/forecast/ForecastBanner';
import {ForecastStatus} from 'components/forecast/ForecastStatus';
import {LocationButton} from 'components/locations/LocationButton';
import {useForecast} from 'hooks/useForecast';
import {useSelectedDashboard} from 'hooks/useSelectedDashboard';

export const DashboardScreen: FC = () => {
  const {location, cards} = useSelectedDashboard();
  const forecastResult = useForecast(location);
  const {forecast, forecasts} = forecastResult;

  return (
    <Screen>
      <ScreenScrollView>
        <LocationButton />
        <ForecastBanner location={location} />
        {forecast ? (
          cards.map(card => (
            <DashboardCard
              key={card.id}
              card={card}
              location={location}
              forecast={forecasts.find(({provider}) => provider === card.options.provider) ?? forecast}
            />
          ))
        ) : (
          <ForecastStatus result={forecastResult} />
        )}
        <Disclaimer />
      </ScreenScrollView>
    </Screen>
  );
};
