import {createHttpTileSource} from 'network/httpTileSource';
import {createServerClient} from 'network/serverClient';
import {sendJson, startLoopbackServer} from 'tests/support/loopbackServer';

const BOX = {west: 170, south: -20, east: -175.25, north: -10};

const parseTime = clockTime => Date.parse(`2026-06-01T${clockTime}Z`);

const createLayer = (id, clockTimes, isAvailable = true) => ({
  id,
  isAvailable,
  attribution: 'NOAA',
  legend: {unit: 'mm/h', isContinuous: false, stops: [], snowStops: [], noCoverageColor: null},
  frames: clockTimes.map(time => ({id: time, time: `2026-06-01T${time}:00Z`, tileUrlTemplate: `/tiles/${id}/${time}/{z}/{x}/{y}`})),
});

const createSource = async () => {
  const layers = [
    createLayer('radar', ['13:50', '14:00']),
    createLayer('wind', ['14:00', '15:00']),
    createLayer('waves', ['14:00'], false),
    {...createLayer('layerOfALaterVersion', ['14:00']), legend: null},
  ];
  const {url, requestPaths} = await startLoopbackServer((request, response) =>
    sendJson(response, 200, request.url.includes('/value') ? {value: 2.5, windDir: null, isSnow: false} : {layers}),
  );
  return {source: createHttpTileSource(createServerClient(url)), url, requestPaths};
};

it('picks the nearest frame and makes its tile URL absolute', async () => {
  const {source, url} = await createSource();

  const frame = await source.layer('wind', parseTime('14:40'));

  expect(frame.tileUrlTemplate).toBe(`${url}/tiles/wind/15:00/{z}/{x}/{y}`);
});

it('does not pass off an old radar frame as a later one', async () => {
  const {source} = await createSource();

  expect(await source.layer('radar', parseTime('14:20'))).toBeNull();
});

it('returns null for a layer without data in the box', async () => {
  const {source} = await createSource();

  expect(await source.layer('waves', parseTime('14:00'), BOX)).toBeNull();
});

it('answers concurrent calls from one request', async () => {
  const {source, requestPaths} = await createSource();

  await Promise.all([source.layer('radar', parseTime('13:50'), BOX), source.layer('wind', parseTime('14:00'), BOX)]);

  expect(requestPaths).toEqual(['/layers?bbox=170,-20,-175.25,-10']);
});

it('requests the frames again for a later call', async () => {
  const {source, requestPaths} = await createSource();

  await source.layer('radar', parseTime('14:00'));
  await source.layer('radar', parseTime('14:05'));

  expect(requestPaths).toEqual(['/layers', '/layers']);
});

it('requests the value at a rounded position', async () => {
  const {source, requestPaths} = await createSource();

  await source.getValue('radar', 'mrms.1.0~opera.1.0', {lat: 38.71667, lon: -9.13333});

  expect(requestPaths).toEqual(['/layers/radar/mrms.1.0~opera.1.0/value?lat=38.72&lon=-9.13']);
});
