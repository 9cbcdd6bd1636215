import {randomUUID} from 'node:crypto';

import {range} from 'es-toolkit';

import {parseBackup} from 'domain/backup/parseBackup';
import {createBackupJson} from 'tests/support/backups';

const UNKNOWN_ID = '99999999-0000-4000-8000-000000000000';

const parseEditedFixture = edit => parseBackup(createBackupJson(edit));

describe('rejects', () => {
  it.each([
    ["This file isn't a Clearspell backup: it has no version number.", json => delete json.version],
    ['This backup is version 2, and this app reads version 1. Update Clearspell and try again.', json => (json.version = 2)],
    ['This backup has no locations.', json => (json.locations = [])],
    ['cards is missing', json => delete json.cards],
    ["stations isn't valid", json => (json.stations = {})],
    ['locations[1].name is missing', json => delete json.locations[1].name],
    ["locations[1].lat isn't valid", json => (json.locations[1].lat = 91)],
    ['cards[0].type is missing', json => delete json.cards[0].type],
    ["cards[0].type isn't valid", json => (json.cards[0].type = 'Current')],
    ["cards[1].type isn't valid", json => (json.cards[1].type = 'current ')],
    ["stations[0].host isn't valid", json => (json.stations[0].kind = 'local')],
    ["settings.isAnalyticsEnabled isn't valid", json => (json.settings.isAnalyticsEnabled = 'no')],
    ["alertSubscriptions[0].lightningKm isn't valid", json => (json.alertSubscriptions[0].lightningKm = 51)],
    ["photos[0].jpegBase64 isn't valid", json => (json.photos[0].jpegBase64 = btoa('<html>'))],
    ["photos[0].fileName isn't valid", json => (json.photos[0].fileName = '../fjord.jpg')],
    ["dashboards[1].photoUri isn't valid", json => (json.dashboards[1].photoUri = 'file:///private/fjord.jpg')],
    ['cards[4].dashboardId matches none of its dashboards', json => (json.cards[4].dashboardId = UNKNOWN_ID)],
    ['dashboards[2].locationId matches none of its locations', json => json.locations.pop()],
    ['locations[1].stationId matches none of its stations', json => (json.locations[1].stationId = UNKNOWN_ID)],
    ['dashboards[1].photoUri matches none of its photos', json => delete json.photos],
    ['cards[5] repeats the id of an earlier entry', json => json.cards.push(json.cards[0])],
    ['dashboards[3] repeats the locationId of an earlier entry', json => json.dashboards.push({...json.dashboards[0], id: UNKNOWN_ID})],
    ['a location has no dashboard', json => json.locations.push({...json.locations[2], id: UNKNOWN_ID})],
    ['a dashboard has more than 50 cards', json => (json.cards = range(51).map(() => ({...json.cards[0], id: randomUUID()})))],
    ['it has more than one current location', json => (json.locations[1].isCurrent = true)],
  ])('with "%s"', (expectedMessage, edit) => {
    expect(() => parseEditedFixture(edit)).toThrow(expectedMessage);
  });
});

it('accepts a file with only the required sections', () => {
  const {version, exportedAt, locations, dashboards} = createBackupJson();

  const {backup} = parseBackup({version, exportedAt, locations: [locations[0]], dashboards: [dashboards[0]], cards: []});

  expect(backup).toMatchObject({locations: [locations[0]], settings: {}, stations: [], windowSubscriptions: [], photos: []});
});

describe('a backup from a newer release', () => {
  it.each([
    ['card type', json => (json.cards[1].type = 'pollen'), ['cards', 1]],
    ['chart variable', json => (json.cards[3].options.variable = 'pollen'), ['cards', 3]],
    ['activity', json => (json.activities[0].id = 'sail'), ['activities', 0]],
    ['setting', json => (json.settings.iconStyle = 'flat'), ['settings', 'iconStyle']],
    ['value of a setting', json => (json.settings.mapLayerId = 'pollen'), ['settings', 'mapLayerId']],
    ['section', json => (json.routes = [{name: 'Ridge'}]), ['routes']],
  ])('reports an unknown %s as skipped', (_, edit, expectedPath) => {
    expect(parseEditedFixture(edit).skippedPaths).toEqual([expectedPath]);
  });

  it('does not report an unknown section that is empty', () => {
    expect(parseEditedFixture(json => (json.routes = [])).skippedPaths).toEqual([]);
  });

  it('keeps the cards around an unknown one', () => {
    const {backup} = parseEditedFixture(json => (json.cards[1].type = 'pollen'));

    expect(backup.cards.map(({type}) => type)).toEqual(['current', 'activity', 'chart', 'daily']);
  });

  it('drops an unknown field of an entry', () => {
    const {backup} = parseEditedFixture(json => (json.locations[0].color = 'red'));

    expect(backup.locations[0]).not.toHaveProperty('color');
  });
});
