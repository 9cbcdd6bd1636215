import {createHttpNowcastSource} from 'network/httpNowcastSource';
import {createServerClient} from 'network/serverClient';
import {sendJson, startLoopbackServer} from 'tests/support/loopbackServer';

const POSITION = {lat: 38.71667, lon: -9.13333};

const createSource = async (status, body) => {
  const {url, requestPaths} = await startLoopbackServer((_, response) => sendJson(response, status, body));
  return {source: createHttpNowcastSource(createServerClient(url)), requestPaths};
};

it('requests a rounded position and converts the times', async () => {
  const time = '2026-06-01T14:00:00Z';
  const {source, requestPaths} = await createSource(200, {
    observedAt: time,
    attribution: 'MRMS',
    steps: [{time, rainRate: null, isSnow: false}],
  });

  const nowcast = await source.getNowcast(POSITION);

  expect(requestPaths).toEqual(['/nowcast?lat=38.72&lon=-9.13']);
  expect(nowcast).toEqual({observedAt: 1780322400000, steps: [{time: 1780322400000, rainRate: null, isSnow: false}]});
});

it('returns null without radar coverage', async () => {
  const {source} = await createSource(404, {});

  expect(await source.getNowcast(POSITION)).toBeNull();
});

it('does not mistake a server error for missing coverage', async () => {
  const {source} = await createSource(500, {});

  await expect(source.getNowcast(POSITION)).rejects.toMatchObject({kind: 'serverError'});
});
