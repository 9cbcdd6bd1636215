import {createHazard} from 'dev/fakes/fakeHazardSource';
import {createPointBox} from 'domain/map/boundingBox';
import {createHttpHazardSource} from 'network/httpHazardSource';
import {createServerClient} from 'network/serverClient';
import {sendJson, startLoopbackServer} from 'tests/support/loopbackServer';

const BOX = createPointBox({lat: 38.71667, lon: -9.13333});
const HAZARD_BODY = {...createHazard(), start: '2026-06-01T05:00:00Z', end: '2026-06-01T13:00:00Z'};
const CURRENT = {status: 'current', updatedAt: '2026-06-01T05:19:00Z'};
const COVERAGE_BODY = {storm: CURRENT, alert: {status: 'stale', updatedAt: null}, fire: CURRENT, flood: CURRENT, earthquake: CURRENT};

const createSource = async body => {
  const {url, requestPaths} = await startLoopbackServer((_, response) => sendJson(response, 200, body));
  return {source: createHttpHazardSource(createServerClient(url), 'pt-PT'), requestPaths};
};

it("requests a rounded box in the phone's language", async () => {
  const {source, requestPaths} = await createSource({hazards: [], coverage: COVERAGE_BODY});

  await source.list(BOX);

  expect(requestPaths).toEqual(['/hazards?bbox=-9.13,38.72,-9.13,38.72&language=pt-PT']);
});

it('converts hazards and their coverage', async () => {
  const {source} = await createSource({hazards: [HAZARD_BODY], coverage: COVERAGE_BODY});

  expect(await source.list(BOX)).toEqual({
    hazards: [createHazard()],
    coverage: {storm: 'current', alert: 'stale', fire: 'current', flood: 'current', earthquake: 'current'},
  });
});

it('drops a link that is not a web page, and keeps the hazard', async () => {
  const {source} = await createSource({...HAZARD_BODY, link: 'tel:112'});

  expect(await source.getHazard('alert-1')).toEqual(createHazard({link: null}));
});

it('encodes an id that contains URL syntax', async () => {
  const {source, requestPaths} = await createSource(HAZARD_BODY);

  await source.getHazard('a/b?c#d');

  expect(requestPaths).toEqual(['/hazards/a%2Fb%3Fc%23d?language=pt-PT']);
});

it('converts strikes and their coverage', async () => {
  const strike = {lat: 38.7, lon: -9.1, strikeCount: 2};
  const {source} = await createSource({strikes: [{...strike, time: '2026-06-01T14:00:00Z'}], coverage: CURRENT});

  expect(await source.listStrikes(BOX)).toEqual({strikes: [{...strike, time: 1780322400000}], coverage: 'current'});
});

describe('a response of a newer server', () => {
  it.each([
    ['an unknown field', {urgency: 'immediate'}, {}],
    ['an unknown kind as an alert', {kind: 'tsunami'}, {kind: 'alert'}],
    ['an unknown severity as severe', {severity: 'catastrophic'}, {severity: 'severe'}],
    ['an unknown geometry at its marker', {geometry: {type: 'LineString'}}, {geometry: {type: 'Point', coordinates: [-9.1, 38.9]}}],
  ])('lists a hazard with %s', async (_, fields, expectedFields) => {
    const {source} = await createSource({hazards: [{...HAZARD_BODY, ...fields}], coverage: COVERAGE_BODY});

    expect((await source.list(BOX)).hazards).toEqual([createHazard(expectedFields)]);
  });

  it('keeps the readable hazards, and reports the coverage as incomplete', async () => {
    const {source} = await createSource({hazards: [{id: 'unreadable'}, HAZARD_BODY], coverage: COVERAGE_BODY});

    expect(await source.list(BOX)).toEqual({
      hazards: [createHazard()],
      coverage: {storm: 'incomplete', alert: 'stale', fire: 'incomplete', flood: 'incomplete', earthquake: 'incomplete'},
    });
  });

  it('reads an unknown coverage status as incomplete, and ignores the coverage of an unknown kind', async () => {
    const {source} = await createSource({hazards: [], coverage: {...COVERAGE_BODY, alert: {status: 'partial'}, tsunami: CURRENT}});

    expect((await source.list(BOX)).coverage).toEqual({
      storm: 'current',
      alert: 'incomplete',
      fire: 'current',
      flood: 'current',
      earthquake: 'current',
    });
  });

  it('reads an unknown lightning coverage status as incomplete', async () => {
    const {source} = await createSource({strikes: [], coverage: {status: 'partial'}});

    expect((await source.listStrikes(BOX)).coverage).toBe('incomplete');
  });
});
