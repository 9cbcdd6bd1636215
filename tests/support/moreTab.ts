import {screen} from '@testing-library/react-native';

import {pressButton, user} from 'tests/support/renderApp';

export const openMoreRow = async name => {
  // A tab's role differs between iOS and Android.
  await user.press(screen.getByLabelText('More'));
  await pressButton(name);
};
