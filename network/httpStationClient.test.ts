import {inspect} from 'node:util';

import {sendJson} from 'tests/support/loopbackServer';
import {createLoopbackStationClient} from 'tests/support/loopbackStationClient';
import {createConnection} from 'tests/support/stations';

const NOW = Date.parse('2026-07-14T12:00:00Z');
const LAST_DAY = {start: NOW - 86_400_000, end: NOW};

/** `bodies` is keyed by the last segment of the path. */
const serveBodies = bodies =>
  createLoopbackStationClient((request, response) => sendJson(response, 200, bodies[request.url.split('?')[0].split('/').at(-1)]));

const readCurrent = async (kind, bodies) => (await serveBodies(bodies)).client.read(createConnection(kind), NOW);

describe('the transport', () => {
  it.each([
    [401, 'unauthorised'],
    [403, 'unauthorised'],
    [204, 'no data'],
    [404, 'no data'],
    [429, 'unreachable'],
    [503, 'unreachable'],
  ])('reports HTTP %i as "%s"', async (status, failure) => {
    const {client} = await createLoopbackStationClient((_, response) => response.writeHead(status).end());

    await expect(client.read(createConnection('network'), NOW)).rejects.toMatchObject({failure});
  });

  it('asks caches not to store the request', async () => {
    const handleRequest = jest.fn((_, response) => sendJson(response, 200, {observations: []}));
    const {client} = await createLoopbackStationClient(handleRequest);

    await client.readHistory(createConnection('network'), LAST_DAY);

    expect(handleRequest.mock.calls[0][0].headers['cache-control']).toBe('no-store');
  });

  it('reports a dropped connection as "unreachable"', async () => {
    const {client} = await createLoopbackStationClient(request => request.destroy());

    await expect(client.read(createConnection('local'), NOW)).rejects.toMatchObject({failure: 'unreachable'});
  });

  it('reports the web page of another device as "no data"', async () => {
    const {client} = await createLoopbackStationClient((_, response) => response.end('<html>Printer</html>'));

    await expect(client.read(createConnection('local'), NOW)).rejects.toMatchObject({failure: 'no data'});
  });

  it.each([
    ['a dropped connection', request => request.destroy()],
    ['an error page that quotes the URL', (request, response) => response.writeHead(500).end(request.url)],
    ['an error code whose message quotes the URL', (request, response) => sendJson(response, 200, {code: 40010, msg: request.url})],
    ['an invalid body that quotes the URL', (request, response) => sendJson(response, 200, {code: request.url})],
  ])('keeps the keys out of the error for %s', async (_, handleRequest) => {
    const {client} = await createLoopbackStationClient(handleRequest);

    const error = await client.read(createConnection('cloud'), NOW).catch(reason => reason);

    expect(error.name).toBe('StationError');
    expect(inspect(error, {depth: null, showHidden: true})).not.toContain('SECRET');
  });
});

describe('a local gateway', () => {
  const readGateway = body => readCurrent('local', {get_livedata_info: body});

  it('is requested over HTTP at its address', async () => {
    const {client, intendedUrls} = await serveBodies({get_livedata_info: {common_list: [{id: '0x07', val: '70%'}]}});

    await client.read(createConnection('local'), NOW);

    expect(intendedUrls.map(String)).toEqual(['http://192.0.2.50/get_livedata_info']);
  });

  it('converts each value by its own unit', async () => {
    const {observation} = await readGateway({
      common_list: [
        {id: '0x02', val: '50.0', unit: 'F'},
        {id: '0x0B', val: '10.0 m/s'},
      ],
    });

    expect(observation).toMatchObject({time: NOW, temp: 10, windSpeed: 36, windGust: null});
  });

  it('takes the higher rate of two rain gauges', async () => {
    const {observation} = await readGateway({rain: [{id: '0x0E', val: '0.0 mm/Hr'}], piezoRain: [{id: '0x0E', val: '2.4 mm/Hr'}]});

    expect(observation.rainRate).toBe(2.4);
  });

  it('has no data with pressure alone', async () => {
    await expect(readGateway({wh25: [{rel: '1013.0 hPa'}]})).rejects.toMatchObject({failure: 'no data'});
  });

  it.each(['07/14/2026 12:42:10', '07/14/2026 12: 42: 10', '2026-07-14 12:42:10'])(
    'reads the strike time %s as local time',
    async timestamp => {
      const {lightning} = await readGateway({lightning: [{count: '2', distance: '8 km', timestamp}]});

      expect(lightning).toEqual({count: 2, km: 8, lastStrike: Date.parse('2026-07-14T11:42:10Z')});
    },
  );

  it('reads a distance of 255 as no strike', async () => {
    const {lightning} = await readGateway({lightning: [{count: '0', distance: '255 km', timestamp: '--/--/---- --:--:--'}]});

    expect(lightning).toEqual({count: 0, km: null, lastStrike: null});
  });
});

describe('Ecowitt cloud', () => {
  const createField = (value, unit, ageMinutes = 0) => ({value, unit, time: String(NOW / 1000 - ageMinutes * 60)});
  const readCloud = data => readCurrent('cloud', {real_time: {code: 0, data}});

  it('sends both keys and the MAC address with colons', async () => {
    const {client, intendedUrls} = await serveBodies({real_time: {code: 0, data: {outdoor: {temperature: createField('18', '℃')}}}});

    await client.read(createConnection('cloud'), NOW);

    expect(intendedUrls.map(({origin}) => origin)).toEqual(['https://api.ecowitt.net']);
    expect(Object.fromEntries(intendedUrls[0].searchParams)).toMatchObject({
      application_key: 'SECRET-APPLICATION',
      api_key: 'SECRET-API',
      mac: 'A1:B2:C3:D4:E5:F6',
    });
  });

  it.each([
    [40011, 'unauthorised'],
    [40012, 'unauthorised'],
    [45001, 'unreachable'],
    [40016, 'no data'],
  ])('reports code %i as "%s"', async (code, failure) => {
    await expect(readCurrent('cloud', {real_time: {code, data: []}})).rejects.toMatchObject({failure});
  });

  it('drops the value of a sensor that stopped an hour ago', async () => {
    const {observation} = await readCloud({
      outdoor: {temperature: createField('18', '℃', 60)},
      wind: {wind_speed: createField('5', 'km/h')},
    });

    expect(observation).toMatchObject({time: NOW, temp: null, windSpeed: 5});
  });

  it('takes the time of the last strike from the distance', async () => {
    const {lightning} = await readCloud({lightning: {count: createField('3', ''), distance: createField('12', 'km', 90)}});

    expect(lightning).toEqual({count: 3, km: 12, lastStrike: Date.parse('2026-07-14T10:30:00Z')});
  });

  it('returns the last reading of a station that has been offline for hours', async () => {
    const info = {code: 0, data: {last_update: {outdoor: {temperature: createField('50', 'ºF', 180)}}}};

    const {observation} = await readCurrent('cloud', {real_time: {code: 0, data: []}, info});

    expect(observation).toMatchObject({time: Date.parse('2026-07-14T09:00:00Z'), temp: 10});
  });

  it("requests the history in the station's own time zone", async () => {
    const {client, intendedUrls} = await serveBodies({info: {code: 0, data: {date_zone_id: 'Asia/Tokyo'}}, history: {code: 0, data: []}});

    await client.readHistory(createConnection('cloud'), LAST_DAY);

    expect(Object.fromEntries(intendedUrls[1].searchParams)).toMatchObject({
      start_date: '2026-07-13 21:00:00',
      end_date: '2026-07-14 21:00:00',
    });
  });

  it('joins history fields that have different gaps by time', async () => {
    const outdoor = {temperature: {unit: '℃', list: {300: '5', 600: '-'}}, humidity: {unit: '%', list: {600: '80', 900: '81'}}};
    const {client} = await serveBodies({info: {code: 0, data: []}, history: {code: 0, data: {outdoor}}});

    expect(await client.readHistory(createConnection('cloud'), LAST_DAY)).toMatchObject([
      {time: 300_000, temp: 5, humidity: null},
      {time: 600_000, temp: null, humidity: 80},
      {time: 900_000, temp: null, humidity: 81},
    ]);
  });
});

describe('Weather Underground', () => {
  const createRecord = (obsTimeUtc, tempAvg) => ({obsTimeUtc, tz: 'Pacific/Auckland', metric: {tempAvg}});

  it('sends the station ID and the key, and asks for decimals', async () => {
    const {client, intendedUrls} = await serveBodies({current: {observations: [{obsTimeUtc: '2026-07-14T11:58:00Z', humidity: 70}]}});

    await client.read(createConnection('network'), NOW);

    expect(intendedUrls.map(String)).toEqual([
      'https://api.weather.com/v2/pws/observations/current?stationId=ILISBO1&format=json&units=m&numericPrecision=decimal&apiKey=SECRET-API',
    ]);
  });

  it("merges today's history with that of the station's previous day", async () => {
    const {client, intendedUrls} = await serveBodies({
      '1day': {observations: [createRecord('2026-07-14T12:00:00Z', 7)]},
      all: {observations: [createRecord('2026-07-14T11:55:00Z', 6), createRecord('2026-07-14T12:00:00Z', 7)]},
    });

    const observations = await client.readHistory(createConnection('network'), LAST_DAY);

    expect(observations.map(({temp}) => temp)).toEqual([6, 7]);
    expect(intendedUrls[1].searchParams.get('date')).toBe('20260714');
  });
});
