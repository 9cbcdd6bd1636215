import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {App} from 'App';
import {createServices} from 'createServices';
import {registerBackgroundTask} from 'device/expoBackgroundTask';
import {createServerClient} from 'network/serverClient';
import {parseServerUrl} from 'network/serverUrl';
import {runBackgroundTask} from 'store/backgroundTask';
import {widgetWriter} from 'widgets/widgetWriter';

const services = {...createServices(createServerClient(parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL))), widgetWriter};

registerBackgroundTask(() => runBackgroundTask(services));
registerRootComponent(() => createElement(App, {services}));
