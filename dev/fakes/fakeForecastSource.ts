import {respondIfOnline} from 'dev/fakes/fakeConnectivity';
import {findNearestTown} from 'dev/fakes/fakeGeocoder';
import {createForecast, ForecastScenario} from 'dev/fakes/forecastFactory';
import {Provider} from 'domain/provider';
import {Clock} from 'services/Clock';
import {Connectivity} from 'services/Connectivity';
import {ForecastSource} from 'services/ForecastSource';

const PROVIDERS: Provider[] = [
  {id: 'gfs', name: 'NOAA GFS', attribution: 'Canned values in place of NOAA GFS'},
  {id: 'ifs', name: 'ECMWF', attribution: 'Canned values in place of ECMWF IFS'},
];

const STEADY_RAIN = {rainProb: 90, precipitation: 2, cloud: 100, lowMidCloud: 100, weatherCode: 61};

export const FORECAST_SCENARIOS = {
  clearAndCalm: () => ({}),
  gustsAllDay: () => ({gust: 50, wind: 32}),
  moderateGusts: () => ({gust: 33, wind: 20}),
  eveningShower: ({localHour}) => (localHour === 20 ? {rainProb: 90, precipitation: 2, weatherCode: 80} : {}),
  clearMorning: ({localHour}) => (localHour >= 7 && localHour < 10 ? {} : STEADY_RAIN),
  wetMorning: ({localHour}) => (localHour < 12 ? STEADY_RAIN : {}),
} satisfies Record<string, ForecastScenario>;

export interface FakeForecastSource extends ForecastSource {
  setScenario: (scenario: ForecastScenario) => void;
}

export const createFakeForecastSource = (clock: Clock, connectivity: Connectivity): FakeForecastSource => {
  let scenario: ForecastScenario = FORECAST_SCENARIOS.clearAndCalm;
  return {
    listProviders: () => respondIfOnline(connectivity, () => PROVIDERS),
    getForecast: request =>
      respondIfOnline(connectivity, () =>
        createForecast({now: clock.getTime(), provider: request.provider, timezone: findNearestTown(request).timezone, scenario}),
      ),
    setScenario: newScenario => {
      scenario = newScenario;
    },
  };
};
