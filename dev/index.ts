import {registerRootComponent} from 'expo';
import {createElement, Suspense} from 'react';

import {createDevEnvironment} from 'dev/createDevEnvironment';
import {DevApp} from 'dev/DevApp';

const environment = createDevEnvironment();

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp, {environment})));
