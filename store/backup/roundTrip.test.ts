import * as fc from 'fast-check';

import {saveActivity} from 'database/activityRepository';
import {saveAlertSubscription} from 'database/alertSubscriptionRepository';
import {replaceCards} from 'database/cardRepository';
import {insertDashboard} from 'database/dashboardRepository';
import {insertLocation} from 'database/locationRepository';
import {insertRow} from 'database/rows';
import {updateSettings} from 'database/settingsRepository';
import {insertStation} from 'database/stationRepository';
import {saveWindowSubscription} from 'database/windowSubscriptionRepository';
import {ACTIVITY_IDS} from 'domain/activities/activityId';
import {DEFAULT_RULES} from 'domain/activities/defaultRules';
import {isRuleEditable} from 'domain/activities/rule';
import {CARD_TYPES} from 'domain/card';
import {DETAIL_VARIABLES} from 'domain/detailVariable';
import {HAZARD_KINDS} from 'domain/hazards/hazard';
import {MAX_ZOOM, MIN_ZOOM} from 'domain/map/camera';
import {MAP_LAYER_IDS} from 'domain/map/mapLayer';
import {HOUR_MS} from 'domain/time/instant';
import {UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';
import {backupApi} from 'store/backup/backupApi';
import {pickBackup} from 'store/backup/pickBackup';
import {restoreBackup} from 'store/backup/restoreBackup';
import {createStore} from 'store/createStore';
import {writeStationKeys} from 'store/stations/stationKeys';
import {dumpUserData} from 'tests/support/backups';
import {createTestServices} from 'tests/support/testServices';

jest.useFakeTimers();

// Adding 0 turns -0, which JSON cannot hold, into 0.
const generateNumber = (min, max) => fc.double({min, max, noNaN: true}).map(value => value + 0);
const generateList = (arbitrary, minLength = 0) => fc.array(arbitrary, {minLength, maxLength: 4});
const generateSeries = fields => fc.uniqueArray(fc.record({time: instant, ...fields}), {selector: ({time}) => time, maxLength: 4});

const text = fc.oneof(fc.string({minLength: 1}), fc.string({minLength: 1, unit: 'grapheme'}));
const instant = fc.integer({min: 0, max: Date.UTC(2100, 0)});
const units = fc.constantFrom(null, ...Object.values(UNITS_BY_MEASUREMENT_SYSTEM));
const activityId = fc.constantFrom(...ACTIVITY_IDS);
/** Converted from tenths of a degree Fahrenheit, so it uses every digit of a double. */
const temperature = fc.integer({min: -400, max: 1200}).map(tenths => (tenths / 10 - 32) / 1.8);

const station = fc.record({
  fields: fc.record({name: text, status: fc.constantFrom('unverified', 'ok', 'failing'), lastSeen: fc.option(instant)}),
  connection: fc.constantFrom(
    {kind: 'local', host: '127.0.0.1', mac: null, stationRef: null},
    {kind: 'cloud', host: null, mac: '00005E005301', stationRef: null},
    {kind: 'network', host: null, mac: null, stationRef: 'ILISBO1'},
  ),
  keys: fc.option(fc.record({apiKey: text, applicationKey: text}, {requiredKeys: ['apiKey']})),
  observations: generateSeries({temp: fc.option(temperature), humidity: fc.option(fc.nat(100)), lightningCount: fc.nat(500)}),
});

const location = fc.record({
  fields: fc.record({
    name: text,
    lat: generateNumber(-90, 90),
    lon: generateNumber(-180, 180),
    timezone: fc.constantFrom('Europe/Lisbon', 'Asia/Kathmandu'),
    elevation: fc.option(generateNumber(-400, 8800)),
    nearestTown: fc.option(text),
    createdAt: instant,
  }),
  stationIndex: fc.nat(4),
  dashboard: fc.record({
    themeMode: fc.constantFrom('light', 'dark', 'system'),
    background: fc.constantFrom('scene', 'photo', 'plain'),
    units,
  }),
  jpegBase64: fc.base64String().map(base64 => `/9j/${base64}`),
  cards: generateList(
    fc.record({
      type: fc.constantFrom(...CARD_TYPES),
      options: fc.record({variable: fc.constantFrom(...DETAIL_VARIABLES), activityId, provider: text}, {requiredKeys: []}),
    }),
  ),
  alertSubscription: fc.option(fc.record({official: fc.boolean(), lightningKm: fc.option(fc.integer({min: 1, max: 50}))})),
  windowSubscriptions: generateList(fc.record({activityId, start: instant, reminderAt: fc.option(instant)})),
  dayAheadForecasts: generateSeries({provider: text, temp: temperature}),
});

const periods = fc.array(fc.record({startHour: fc.nat(8), endHour: fc.integer({min: 12, max: 24})}), {minLength: 1, maxLength: 3});

const activity = activityId.chain(id =>
  fc.record({
    id: fc.constant(id),
    isEnabled: fc.boolean(),
    rules: fc.subarray(DEFAULT_RULES[id].filter(isRuleEditable)),
    availability: fc.option(fc.record({weekdays: periods, weekends: periods})),
    minWindowHours: fc.integer({min: 1, max: 4}),
  }),
);

const settings = fc.record(
  {
    selectedLocationId: fc.uuid(),
    widgetLocationId: fc.uuid(),
    units,
    disabledProviderIds: generateList(text),
    preferredProviderId: text,
    isAnalyticsEnabled: fc.boolean(),
    mapLayerId: fc.constantFrom(...MAP_LAYER_IDS),
    mapHazardKinds: fc.subarray([...HAZARD_KINDS]),
    mapZoom: generateNumber(MIN_ZOOM, MAX_ZOOM),
  },
  {requiredKeys: []},
);

const appState = fc.record({
  stations: generateList(station),
  locations: generateList(location, 1),
  currentLocationIndex: fc.nat(4),
  activities: generateList(activity),
  settings,
});

const saveStation = async ({createUuid, database, secureStorage}, {fields, connection, keys, observations}) => {
  const [id, secretRef] = [createUuid(), createUuid()];
  await insertStation(database, {...fields, ...connection, id, secretRef});
  if (keys) {
    await writeStationKeys(secureStorage, secretRef, keys);
  }
  for (const observation of observations) {
    await insertRow(database, 'observation', {...observation, stationId: id});
  }
  return id;
};

const saveLocationData = async ({createUuid, database, photoStorage}, locationId, data) => {
  const dashboardId = createUuid();
  const photoUri = data.dashboard.background === 'photo' ? `${createUuid()}.jpg` : null;
  if (photoUri) {
    await photoStorage.writePhoto(photoUri, data.jpegBase64);
  }
  await insertDashboard(database, {...data.dashboard, id: dashboardId, locationId, photoUri});
  const cards = data.cards.map(card => ({...card, id: createUuid()}));
  await replaceCards(database, dashboardId, cards);
  if (data.alertSubscription) {
    await saveAlertSubscription(database, {...data.alertSubscription, locationId});
  }
  for (const subscription of data.windowSubscriptions) {
    await saveWindowSubscription(database, {...subscription, id: createUuid(), locationId, end: subscription.start + HOUR_MS});
  }
  for (const forecast of data.dayAheadForecasts) {
    await insertRow(database, 'dayAheadForecast', {...forecast, locationId});
  }
};

const createServicesWithState = async state => {
  const services = createTestServices();
  const stationIds = [];
  for (const data of state.stations) {
    stationIds.push(await saveStation(services, data));
  }
  for (const [order, data] of state.locations.entries()) {
    const id = services.createUuid();
    const stationId = stationIds[data.stationIndex] ?? null;
    await insertLocation(services.database, {...data.fields, id, order, stationId, isCurrent: order === state.currentLocationIndex});
    await saveLocationData(services, id, data);
  }
  for (const data of state.activities) {
    await saveActivity(services.database, data);
  }
  await updateSettings(services.database, state.settings);
  return services;
};

it('restores any state over any other state', async () => {
  await fc.assert(
    fc.asyncProperty(appState, appState, async (sourceState, targetState) => {
      const source = await createServicesWithState(sourceState);
      const target = {...(await createServicesWithState(targetState)), fileTransfer: source.fileTransfer};

      await createStore(source)
        .dispatch(backupApi.endpoints.exportBackup.initiate({includesStationKeys: true}))
        .unwrap();
      await restoreBackup(target, (await pickBackup(target)).backup);

      expect(await dumpUserData(target)).toEqual(await dumpUserData(source));
      expect(target.photoStorage.files.size).toBe(source.photoStorage.files.size);
      expect(target.secureStorage.secrets.size).toBe(source.secureStorage.secrets.size);
    }),
    {seed: 1, numRuns: 60},
  );
});
