import {capitalize, compact, lowerCase} from 'es-toolkit';

import {consoleAnalytics} from 'dev/fakes/fakeAnalytics';
import {createFakeForecastSource, FORECAST_SCENARIOS} from 'dev/fakes/fakeForecastSource';
import {createFakeGeocoder} from 'dev/fakes/fakeGeocoder';
import {createFakeNowcastSource, createNowcast} from 'dev/fakes/fakeNowcastSource';
import {createFakeStationClient, StationScenario} from 'dev/fakes/fakeStationClient';
import {createFakeTileSource} from 'dev/fakes/fakeTileSource';
import {createLisbonHazardSource} from 'dev/fakes/lisbonHazardSource';
import {TestAlertGateway} from 'dev/fakes/testAlertGateway';
import {Instant, MINUTE_MS} from 'domain/time/instant';
import {Services} from 'services';

interface ServiceOption {
  label: string;
  /** Shows the "Sample weather" label, and clears the weather cache when the option is selected or deselected. */
  isSampleWeather?: boolean;
  /** Replaces the first option as the default while the server generates sample weather. */
  isSampleServerDefault?: boolean;
  /** Omitted for the real implementation. `services` already has the menu's clock and connectivity. */
  createOverrides?: (services: Services) => Partial<Services>;
}

export interface ServiceSwitch {
  label: string;
  /** The first option is the default. */
  options: [ServiceOption, ...ServiceOption[]];
}

export const SERVER_KINDS = ['sample', 'replay', 'production'] as const;

export interface SwitchState {
  serverKind: (typeof SERVER_KINDS)[number];
  /** The label of the selected option, by the label of its switch. */
  selections: Record<string, string>;
}

const FORECAST_SCENARIO_OPTIONS = Object.entries(FORECAST_SCENARIOS).map(([name, scenario]): ServiceOption => ({
  label: capitalize(lowerCase(name)),
  isSampleWeather: true,
  createOverrides: ({clock, connectivity}) => {
    const forecastSource = createFakeForecastSource(clock, connectivity);
    forecastSource.setScenario(scenario);
    return {forecastSource};
  },
}));

const FAKE_RADAR_OPTION: ServiceOption = {
  label: 'Fake, shower soon',
  isSampleWeather: true,
  createOverrides: ({clock, connectivity}) => {
    const nowcastSource = createFakeNowcastSource(connectivity);
    nowcastSource.setNowcast(createNowcast(clock.getTime(), leadMinutes => Math.max(0, 6 - Math.abs(leadMinutes - 40) / 3)));
    return {nowcastSource, tileSource: createFakeTileSource(clock, connectivity)};
  },
};

const createFakeStationOption = (label: string, createScenario: (now: Instant) => StationScenario): ServiceOption => ({
  label,
  createOverrides: ({clock, connectivity}) => ({stationClient: createFakeStationClient(connectivity, createScenario(clock.getTime()))}),
});

const STATION_SWITCH: ServiceSwitch = {
  label: 'Stations',
  options: [
    {label: 'Real'},
    {...createFakeStationOption('Fake', () => ({})), isSampleServerDefault: true},
    createFakeStationOption('Fake, lightning', now => ({lightning: {count: 12, km: 8, lastStrike: now - 2 * MINUTE_MS}})),
    createFakeStationOption('Fake, unauthorised', () => ({failure: 'unauthorised'})),
    createFakeStationOption('Fake, no data', () => ({failure: 'no data'})),
  ],
};

const FAKE_PUSH_OPTION: ServiceOption = {
  label: 'Fake',
  isSampleServerDefault: true,
  createOverrides: services => {
    const pushGateway = new TestAlertGateway(services);
    return {pushGateway, hazardSource: pushGateway.hazardSource};
  },
};

/** Each entry is one group of options in the developer menu. */
export const SERVICE_SWITCHES: ServiceSwitch[] = [
  {label: 'Forecast', options: [{label: 'Server'}, ...FORECAST_SCENARIO_OPTIONS]},
  {label: 'Map layers and nowcast', options: [{label: 'Server'}, FAKE_RADAR_OPTION]},
  {
    label: 'Hazards and lightning',
    options: [
      {label: 'Server'},
      {
        label: 'Fake, near Lisbon',
        isSampleWeather: true,
        createOverrides: services => ({hazardSource: createLisbonHazardSource(services)}),
      },
    ],
  },
  {
    label: 'Search',
    options: [{label: 'Server'}, {label: 'Fake', createOverrides: ({connectivity}) => ({geocoder: createFakeGeocoder(connectivity)})}],
  },
  STATION_SWITCH,
  {label: 'Push', options: [{label: 'Server'}, FAKE_PUSH_OPTION]},
  {label: 'Analytics', options: [{label: 'Console', createOverrides: () => ({analytics: consoleAnalytics})}, {label: 'Server'}]},
];

export const getSelectedOption = ({label, options}: ServiceSwitch, {serverKind, selections}: SwitchState): ServiceOption =>
  options.find(option => option.label === selections[label]) ??
  options.find(option => serverKind === 'sample' && option.isSampleServerDefault) ??
  options[0];

export const applySelections = (services: Services, state: SwitchState): Services =>
  SERVICE_SWITCHES.reduce(
    (result, serviceSwitch) => ({...result, ...getSelectedOption(serviceSwitch, state).createOverrides?.(result)}),
    services,
  );

/** Names each selected option that supplies sample weather. */
const listSampleSelections = (state: SwitchState): string[] =>
  SERVICE_SWITCHES.flatMap(serviceSwitch => {
    const option = getSelectedOption(serviceSwitch, state);
    return option.isSampleWeather ? [`${serviceSwitch.label}: ${option.label}`] : [];
  });

/** Identifies the origin of the cached weather. */
export const listWeatherSources = (state: SwitchState): string[] => [
  state.serverKind,
  getSelectedOption(STATION_SWITCH, state).label,
  ...listSampleSelections(state),
];

/** Says which of the data on screen is not real. */
export const listSampleLabels = (state: SwitchState): string[] =>
  compact([
    (state.serverKind === 'sample' || listSampleSelections(state).length > 0) && 'Sample weather',
    getSelectedOption(STATION_SWITCH, state).createOverrides && 'Sample station',
  ]);
