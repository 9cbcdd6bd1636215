import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {listReorderableItems, moveItem, renderAppWithTowns} from 'tests/support/dashboardActions';
import {connectToDatabaseFile} from 'tests/support/databaseFile';
import {openMoreRow} from 'tests/support/moreTab';
import {pressButton, pressByRole, restartApp} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const deleteLocation = async name => {
  await pressButton(`Options for ${name}`);
  await pressByRole('menuitem', 'Delete');
  await pressButton('Delete');
};

it('check 11: importing a backup returns the deleted locations and their cards, also after a restart', async () => {
  const services = await renderAppWithTowns([TOWNS.lisbon, TOWNS.porto, TOWNS.tromso], connectToDatabaseFile(createTestServices()));
  await pressButton('Edit');
  await pressButton('Remove Hourly');
  await moveItem('Astronomy', 'moveUp');
  await pressButton('Save');
  await openMoreRow(/Backup/);
  await pressButton('Export a backup');

  await restartApp(connectToDatabaseFile(services));
  await pressButton(/change location/);
  await deleteLocation('Porto');
  await deleteLocation('Tromsø');
  expect(listReorderableItems()).toEqual(['Lisbon']);

  await pressButton('Back');
  await openMoreRow(/Backup/);
  await pressButton('Restore a backup');
  await pressButton('Replace my data');
  await pressButton(/change location/);
  expect(listReorderableItems()).toEqual(['Lisbon', 'Porto', 'Tromsø']);

  await restartApp(connectToDatabaseFile(services));
  await pressButton(/change location/);
  expect(listReorderableItems()).toEqual(['Lisbon', 'Porto', 'Tromsø']);
  await pressButton('Options for Tromsø');
  await pressByRole('menuitem', 'Edit dashboard');
  expect(listReorderableItems()).toEqual(['Current weather', 'Summary', 'Alerts', 'Best times', 'Astronomy', 'Daily']);
});
