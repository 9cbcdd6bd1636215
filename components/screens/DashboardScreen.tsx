import {FC} from 'react';

import {Disclaimer} from 'components/content/Disclaimer';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ForecastBanner} from 'components/forecast/ForecastBanner';
import {ForecastStatus} from 'components/forecast/ForecastStatus';
import {Text} from 'components/text/Text';
import {findHourAt} from 'domain/forecast';
import {formatQuantity} from 'domain/units';
import {useForecast} from 'hooks/useForecast';
import {useNow} from 'hooks/useNow';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';
import {useUnits} from 'hooks/useUnits';

export const DashboardScreen: FC = () => {
  const location = useSelectedLocation();
  const forecastResult = useForecast(location);
  const units = useUnits();
  const now = useNow();
  const {forecast} = forecastResult;

  return (
    <Screen>
      <ScreenScrollView>
        <Text role="heading" variant="title">
          {location.name}
        </Text>
        <ForecastBanner location={location} />
        {forecast ? (
          <Text variant="hero">{formatQuantity(findHourAt(forecast, now)?.temp ?? null, 'temp', units)}</Text>
        ) : (
          <ForecastStatus result={forecastResult} />
        )}
        <Disclaimer />
      </ScreenScrollView>
    </Screen>
  );
};
