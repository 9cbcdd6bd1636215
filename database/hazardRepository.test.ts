import {findHazardReport, replaceHazardReport} from 'database/hazardRepository';
import {createHazard, createPointShape} from 'dev/fakes/fakeHazardSource';
import {saveLocation} from 'dev/fakes/fakeServices';
import {createTestServices} from 'tests/support/testServices';

const createReport = hazards => ({
  hazards,
  boundingBox: {west: -10, south: 38, east: -8, north: 40},
  coverage: {storm: 'current', alert: 'stale', fire: 'none', flood: 'incomplete', earthquake: 'current'},
  fetchedAt: 1000,
});

it('returns a report as it was saved', async () => {
  const {database} = createTestServices();
  const report = createReport([
    createHazard({id: 'z', title: `"Vent" d'ouest 🌪 {"a": 1}`, link: 'https://example.org/alert', isSummary: true}),
    createHazard({id: '42', kind: 'earthquake', title: '7', end: null, description: null, ...createPointShape({lat: -17.5, lon: 179.9})}),
  ]);

  await replaceHazardReport(database, null, report);

  expect(await findHazardReport(database, null)).toEqual(report);
});

it('drops the hazards that a later report lacks', async () => {
  const {database} = createTestServices();
  await replaceHazardReport(database, null, createReport([createHazard()]));

  await replaceHazardReport(database, null, createReport([]));

  expect(await findHazardReport(database, null)).toEqual(createReport([]));
});

it("keeps a location's report when the map's is replaced", async () => {
  const services = createTestServices();
  const {id} = await saveLocation(services);
  await replaceHazardReport(services.database, id, createReport([createHazard()]));

  await replaceHazardReport(services.database, null, createReport([]));

  expect(await findHazardReport(services.database, id)).toEqual(createReport([createHazard()]));
});

it('deletes the hazards of a deleted location', async () => {
  const services = createTestServices();
  const {id} = await saveLocation(services);
  await replaceHazardReport(services.database, id, createReport([createHazard()]));

  await services.database.runStatement('DELETE FROM location');

  expect(await services.database.queryRows('SELECT * FROM hazard')).toEqual([]);
});

it('treats a report with a corrupt hazard as missing', async () => {
  const {database} = createTestServices();
  await replaceHazardReport(database, null, createReport([createHazard()]));

  await database.runStatement("UPDATE hazard SET geometry = '{'");

  expect(await findHazardReport(database, null)).toBeNull();
});
