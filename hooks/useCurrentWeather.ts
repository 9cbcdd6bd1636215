import {useMemo} from 'react';

import {isSunUp} from 'domain/astronomy/sunAltitude';
import {Condition, getCondition} from 'domain/condition';
import {findHourAt, Forecast, ForecastHour} from 'domain/forecast';
import {Location} from 'domain/location';
import {Scene, selectScene} from 'domain/scene';
import {useNow} from 'hooks/useNow';

export interface CurrentWeather extends Pick<ForecastHour, 'temp' | 'weatherCode'> {
  hour: ForecastHour | undefined;
  isDaytime: boolean;
  condition: Condition | null;
  scene: Scene;
}

export const useCurrentWeather = (location: Location, forecast: Forecast | undefined): CurrentWeather => {
  const now = useNow();
  return useMemo(() => {
    const hour = forecast && findHourAt(forecast, now);
    const {temp = null, weatherCode = null} = hour ?? {};
    const isDaytime = isSunUp(now, location);
    return {
      hour,
      temp,
      weatherCode,
      isDaytime,
      condition: getCondition(weatherCode, isDaytime),
      scene: selectScene(weatherCode, now, location),
    };
  }, [forecast, location, now]);
};
