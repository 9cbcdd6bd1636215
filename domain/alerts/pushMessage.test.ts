import {createPushMessage} from 'dev/fakes/fakePushGateway';
import {createPushNotification} from 'domain/alerts/pushMessage';
import {createTimeFormatter} from 'domain/time/timeFormatter';
import {UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';

const createNotification = overrides =>
  createPushNotification(createPushMessage({body: 'Take care.', ...overrides}), {
    locations: [{id: 'home', name: 'Current location', nearestTown: 'Sintra'}],
    now: Date.parse('2026-06-01T05:20:00Z'),
    timeFormatter: createTimeFormatter('Europe/Lisbon', true),
    units: UNITS_BY_MEASUREMENT_SYSTEM.us,
  });

it('names the town, the severity and the local start of an alert', () => {
  expect(createNotification()).toEqual({
    id: 'push-event-1',
    channel: 'alerts',
    title: 'Sintra: Thunderstorms and heavy rain',
    body: 'Severe alert since 06:00. Take care.',
    target: {type: 'hazard', locationId: 'home', hazardId: 'alert-1'},
    isTimeSensitive: true,
  });
});

it('says when an announced alert starts', () => {
  expect(createNotification({start: Date.parse('2026-06-02T02:00:00Z')}).body).toBe('Severe alert from Tomorrow 03:00. Take care.');
});

it('does not interrupt a Focus for a minor alert', () => {
  expect(createNotification({severity: 'minor'}).isTimeSensitive).toBe(false);
});

it("gives the time of a strike, and its distance in the user's units", () => {
  expect(createNotification({kind: 'lightning', distanceKm: 8})).toMatchObject({
    channel: 'lightning',
    title: 'Sintra: Lightning about 5 mi away',
    body: 'At 06:00. Take care.',
    target: {type: 'lightning', locationId: 'home'},
  });
});

it('shows an unknown kind as an alert that opens the location', () => {
  expect(createNotification({kind: 'avalanche', hazardId: null, severity: null})).toMatchObject({
    channel: 'alerts',
    target: {type: 'location', locationId: 'home'},
  });
});

it('does not describe an unknown kind with a distance as lightning', () => {
  expect(createNotification({kind: 'wildfire', title: 'Fire 8 km away', distanceKm: 8}).title).toBe('Sintra: Fire 8 km away');
});
