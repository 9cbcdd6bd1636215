import {listEnabledProviders} from 'domain/provider';

const PROVIDERS = ['gfs', 'ifs', 'icon'].map(id => ({id, name: id, attribution: null}));

const listEnabledIds = settings =>
  listEnabledProviders(PROVIDERS, {disabledProviderIds: [], preferredProviderId: null, ...settings}).map(({id}) => id);

it('lists the preferred provider first', () => {
  expect(listEnabledIds({preferredProviderId: 'ifs'})).toEqual(['ifs', 'gfs', 'icon']);
});

it('omits a disabled provider', () => {
  expect(listEnabledIds({disabledProviderIds: ['gfs']})).toEqual(['ifs', 'icon']);
});

it('uses every provider when all are disabled', () => {
  expect(listEnabledIds({disabledProviderIds: ['gfs', 'ifs', 'icon']})).toEqual(['gfs', 'ifs', 'icon']);
});
