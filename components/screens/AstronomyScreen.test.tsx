import {screen} from '@testing-library/react-native';

import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {saveLocation} from 'dev/fakes/fakeServices';
import {openMoreRow} from 'tests/support/moreTab';
import {pressButton, pressByRole, renderApp} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const openAstronomyCard = async () => {
  const services = createTestServices({now: Date.parse('2027-04-12T14:20Z')});
  await saveLocation(services);
  await renderApp(services);
  await pressButton(/Astronomy/);
};

it("shows today's sun and moon", async () => {
  await openAstronomyCard();

  expect(screen.getByLabelText('Sunrise: 07:05')).toBeVisible();
  expect(screen.getByLabelText('Blue hour: morning 06:38–06:49, evening 20:27–20:38')).toBeVisible();
  expect(screen.getByLabelText('Moonset: 02:34 Tue')).toBeVisible();
});

it('steps to the next day', async () => {
  await openAstronomyCard();

  await pressButton('Next day');

  expect(screen.getByRole('heading', {name: 'First quarter'})).toBeVisible();
});

it('jumps to a date in the calendar', async () => {
  await openAstronomyCard();

  await pressButton(/Choose a date/);
  await pressButton('Next year');
  await pressButton('Previous month');
  await pressByRole('radio', 'Tuesday 29 February 2028');

  expect(screen.getByText('Tue, 29 Feb 2028')).toBeVisible();
});

it('explains the midnight sun without a forecast', async () => {
  const services = createTestServices();
  services.connectivity.setOnline(false);
  await saveLocation(services, TOWNS.tromso);
  await renderApp(services);

  await openMoreRow(/Astronomy/);

  expect(screen.getByLabelText('Sunset: None')).toBeVisible();
  expect(screen.getByText('Midnight sun: the sun does not set.')).toBeVisible();
});
