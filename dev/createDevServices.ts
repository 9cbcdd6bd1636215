import {Platform} from 'react-native';

import {createServices} from 'createServices';
import {createBrowserServices} from 'dev/browser/createBrowserServices';
import {getDevServerUrl} from 'dev/serverUrl';
import {createServerClient} from 'network/serverClient';
import {Services} from 'services';

export const createDevServices = (): Services => ({
  ...createServices(createServerClient(getDevServerUrl())),
  ...(Platform.OS === 'web' && createBrowserServices()),
});
