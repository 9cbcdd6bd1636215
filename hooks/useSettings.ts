import {invariant} from 'es-toolkit';

import {Settings} from 'domain/settings';
import {settingsApi} from 'store/settingsApi';

export const useSettings = (): Settings => {
  const {data} = settingsApi.endpoints.getSettings.useQueryState(undefined, {selectFromResult: result => ({data: result.data})});
  invariant(data, 'useSettings must be called below StartupGate');
  return data;
};
