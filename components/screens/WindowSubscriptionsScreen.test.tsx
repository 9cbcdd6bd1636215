import {screen} from '@testing-library/react-native';

import {FORECAST_SCENARIOS} from 'dev/fakes/fakeForecastSource';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {createHazard} from 'dev/fakes/fakeHazardSource';
import {saveLocation} from 'dev/fakes/fakeServices';
import {HOUR_MS, MINUTE_MS} from 'domain/time/instant';
import {openActivity, renderAppWithScenario} from 'tests/support/activityActions';
import {resumeApp} from 'tests/support/dashboardActions';
import {openMoreRow} from 'tests/support/moreTab';
import {advanceClock, pressButton, restartApp} from 'tests/support/renderApp';

const openRun = async () => {
  const services = await renderAppWithScenario(FORECAST_SCENARIOS.clearMorning);
  await openActivity('Run');
  return services;
};

const subscribeToTomorrow = () => pressButton('Follow Tomorrow 07:00–10:00');

const listReminderTimes = ({notifier}) => [...notifier.scheduledNotifications.values()].map(({time}) => new Date(time).toISOString());

it('follows a window with one tap, and requests the permission for its reminder', async () => {
  const services = await openRun();
  services.notifier.setPermission('undetermined');

  await subscribeToTomorrow();

  expect(screen.getByText("Following. We'll tell you if it's off. Reminder: Tomorrow 06:30.")).toBeOnTheScreen();
  expect(listReminderTimes(services)).toEqual(['2026-06-02T05:30:00.000Z']);
});

it('cancels the reminder of a window that is unfollowed in the list', async () => {
  const services = await openRun();
  await subscribeToTomorrow();
  await pressButton(/Followed windows/);

  await pressButton('Unfollow Run, Tue 2 Jun 07:00–10:00');

  expect(screen.getByRole('heading', {name: 'No followed windows'})).toBeVisible();
  expect(listReminderTimes(services)).toEqual([]);
});

it('explains a denied permission and still follows the window', async () => {
  const services = await openRun();
  services.notifier.setPermission('undetermined', 'denied');

  await subscribeToTomorrow();

  expect(screen.getByRole('alert', {name: /^Notifications are off/})).toBeVisible();
  expect(screen.getByRole('button', {name: 'Unfollow Tomorrow 07:00–10:00'})).toBeVisible();
});

it('schedules the reminder when the user returns from granting the permission', async () => {
  const services = await openRun();
  services.notifier.setPermission('denied');
  await subscribeToTomorrow();

  services.notifier.setPermission('granted');
  await resumeApp();

  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(listReminderTimes(services)).toHaveLength(1);
});

it('checks a followed window while another location is shown', async () => {
  const services = await openRun();
  await subscribeToTomorrow();
  await saveLocation(services, TOWNS.porto);
  await restartApp(services);

  services.forecastSource.setScenario(FORECAST_SCENARIOS.wetMorning);
  await advanceClock(services, HOUR_MS);

  expect(services.notifier.shownNotifications).toMatchObject([{body: expect.stringMatching(/^Lisbon/)}]);
});

it('notifies when a severe alert covers a followed window', async () => {
  const services = await openRun();
  await subscribeToTomorrow();

  services.hazardSource.updateFeeds({hazards: [createHazard({end: Date.parse('2026-06-02T12:00Z')})]});
  await advanceClock(services, 10 * MINUTE_MS);

  expect(services.notifier.shownNotifications).toMatchObject([{title: 'Run window is off: official alert'}]);
});

it('reminds of a window from 05:00 on the evening before', async () => {
  const services = await renderAppWithScenario(FORECAST_SCENARIOS.clearAndCalm);
  await openActivity('Run');
  await pressButton('Follow Tomorrow 05:00–22:00');

  await advanceClock(services, 14 * HOUR_MS);

  expect(services.notifier.shownNotifications).toMatchObject([{title: 'Run window tomorrow from 05:00'}]);
});

it('shows the cause of an invalidation on the Activities tab', async () => {
  const services = await openRun();
  await subscribeToTomorrow();

  services.forecastSource.setScenario(FORECAST_SCENARIOS.wetMorning);
  await advanceClock(services, HOUR_MS);

  expect(screen.getByRole('button', {name: /Run · Lisbon.*07:00–10:00.*Rain too likely/})).toBeVisible();
});

it('schedules the reminder of a window that a backup restores', async () => {
  const services = await openRun();
  await subscribeToTomorrow();
  await openMoreRow(/Backup/);
  await pressButton('Export a backup');
  await pressButton('Back');
  await openActivity('Run');
  await pressButton('Unfollow Tomorrow 07:00–10:00');
  await pressButton('Follow Wed 07:00–10:00');

  await openMoreRow(/Backup/);
  await pressButton('Restore a backup');
  await pressButton('Replace my data');

  expect(listReminderTimes(services)).toEqual(['2026-06-02T05:30:00.000Z']);
});

describe('sharing', () => {
  const openTomorrow = async () => {
    const services = await openRun();
    await pressButton(/Great.*Tomorrow 07:00–10:00/);
    return services;
  };

  it('shares a window as text with its date', async () => {
    const {fileTransfer} = await openTomorrow();

    await pressButton('Share as text');

    expect(fileTransfer.text).toBe('Run window in Lisbon: Tue 2 Jun 07:00–10:00\nDry, light wind, 15°. Clearspell score: 100 out of 100.');
  });

  it('shares a window as a calendar file', async () => {
    const {fileTransfer} = await openTomorrow();

    await pressButton('Share as calendar file');

    expect(fileTransfer.file.name).toBe('clearspell-run-2026-06-02.ics');
    expect(new TextDecoder().decode(await fileTransfer.file.readBytes())).toContain('DTSTART:20260602T060000Z\r\nDTEND:20260602T090000Z');
  });

  it('reports a share sheet that fails', async () => {
    const {fileTransfer} = await openTomorrow();
    fileTransfer.shareCalendarFile = () => Promise.reject(new Error('Disk full'));

    await pressButton('Share as calendar file');

    expect(screen.getByText("Couldn't share this window. Try again.")).toBeOnTheScreen();
  });
});
