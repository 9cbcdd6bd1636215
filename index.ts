import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {App} from 'App';
import {createServices} from 'createServices';
import {createServerClient} from 'network/serverClient';
import {parseServerUrl} from 'network/serverUrl';

const services = createServices(createServerClient(parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL)));

registerRootComponent(() => createElement(App, {services}));
