import {screen} from '@testing-library/react-native';

import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {renderAppWithTowns} from 'tests/support/dashboardActions';
import {openTab, pressByRole, user, waitUntilSettled} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

export const renderAppWithScenario = (scenario, towns = [TOWNS.lisbon], services = createTestServices()) => {
  services.forecastSource.setScenario(scenario);
  return renderAppWithTowns(towns, services);
};

export const openActivity = async activityName => {
  await openTab('Activities');
  await pressByRole('radio', activityName);
};

export const pressRepeatedly = async (name, pressCount) => {
  const button = screen.getByRole('button', {name});
  for (let count = 0; count < pressCount; count++) {
    await user.press(button);
  }
  await waitUntilSettled();
};

/** Every visible day and time range. On the Activities tab, the first is the week's best. */
export const listWindowTexts = () => screen.queryAllByText(/^(?!Best)\w+ (night )?\d\d:\d\d–\d\d:\d\d$/).map(text => text.props.children);
