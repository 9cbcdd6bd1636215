import {openTab, pressButton} from 'tests/support/renderApp';

export const openMoreRow = async name => {
  await openTab('More');
  await pressButton(name);
};
