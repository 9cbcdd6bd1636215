import {act, screen} from '@testing-library/react-native';

import {updateAlertChoices} from 'database/alertSubscriptionRepository';
import {createHazard} from 'dev/fakes/fakeHazardSource';
import {createPushMessage} from 'dev/fakes/fakePushGateway';
import {saveLocation} from 'dev/fakes/fakeServices';
import {resumeApp} from 'tests/support/dashboardActions';
import {openMoreRow} from 'tests/support/moreTab';
import {pressButton, pressByRole, renderApp, waitUntilSettled} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

let services;
let lisbon;

beforeEach(async () => {
  services = createTestServices();
  lisbon = await saveLocation(services);
  await services.database.runStatement("DELETE FROM card WHERE type <> 'alerts'");
});

const openSettings = async () => {
  await renderApp(services);
  await openMoreRow(/Official warnings and nearby lightning/);
};

const getSwitch = name => screen.getByRole('switch', {name});
const getRegistration = () => services.pushGateway.registrations.get(lisbon.id);

const sendAlert = async () => {
  services.hazardSource.updateFeeds({hazards: [createHazard()]});
  await act(() => services.pushGateway.sendMessage(createPushMessage({locationIds: [lisbon.id]})));
  await waitUntilSettled();
};

it('registers official alerts and a lightning distance', async () => {
  await openSettings();

  await pressByRole('switch', 'Official alerts');
  await pressByRole('switch', 'Nearby lightning');
  await pressButton('Increase Lightning within, 15 km');

  expect(screen.getByText('20 km')).toBeVisible();
  expect(getRegistration()).toMatchObject({official: true, lightningKm: 20});
});

it('unregisters a location when its last switch is turned off', async () => {
  await openSettings();
  await pressByRole('switch', 'Official alerts');

  await pressByRole('switch', 'Official alerts');

  expect(getRegistration()).toBeUndefined();
});

it('keeps a choice while the server is unreachable, and registers it at the next launch', async () => {
  services.connectivity.setOnline(false);
  await openSettings();
  await pressByRole('switch', 'Official alerts');
  expect(getSwitch('Official alerts')).toBeChecked();
  expect(screen.getByRole('alert', {name: /^Couldn't update your alerts/})).toBeVisible();
  await screen.unmount();
  services.connectivity.setOnline(true);

  await renderApp(services);

  expect(getRegistration()).toMatchObject({official: true});
});

it('says where the server has no coverage', async () => {
  services.hazardSource.updateFeeds({coverage: 'none'});

  await openSettings();

  expect(getSwitch('Official alerts')).toHaveTextContent(/No alert coverage here/);
  expect(getSwitch('Nearby lightning')).toHaveTextContent(/No coverage here/);
});

describe('the notification permission', () => {
  it('disables the switches with an explanation after a refusal', async () => {
    services.notifier.setPermission('undetermined', 'denied');
    await openSettings();

    await pressByRole('switch', 'Official alerts');

    expect(getSwitch('Official alerts')).not.toBeChecked();
    expect(getSwitch('Official alerts')).toBeDisabled();
    expect(getSwitch('Nearby lightning')).toBeDisabled();
    expect(screen.getByRole('alert', {name: /^Notifications are off/})).toBeVisible();
  });

  it('enables the switches after it is granted in the system settings', async () => {
    services.notifier.setPermission('denied');
    await openSettings();
    services.notifier.setPermission('granted');

    await resumeApp();

    expect(getSwitch('Official alerts')).toBeEnabled();
  });

  it('is offered for imported choices, and releases the pending alert', async () => {
    services.notifier.setPermission('undetermined');
    await updateAlertChoices(services.database, lisbon.id, {official: true});
    await openSettings();
    await sendAlert();

    await pressButton('Allow');

    expect(services.notifier.shownNotifications).toHaveLength(1);
  });
});

it('notifies once and updates the dashboard when an alert arrives', async () => {
  await renderApp(services);
  await pressButton('Alert settings');
  await pressByRole('switch', 'Official alerts');
  await pressButton('Back');

  await sendAlert();
  await resumeApp();

  expect(services.notifier.shownNotifications).toHaveLength(1);
  expect(screen.getByRole('button', {name: /Thunderstorms and heavy rain/})).toBeVisible();
});
