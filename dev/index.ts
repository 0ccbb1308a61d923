import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { DevApp } from './dev-app';
import { createDevServices } from './dev-services';
import { DEV_ENVIRONMENT } from './servers/environments';
import { createBrowserAdapters, createPhoneAdapters } from './stand-ins/platform-adapters';

const { environment = DEV_ENVIRONMENT, isPanelVisible = true } =
  globalThis.trailmarkPreviewOptions ?? {};
const adapters = Platform.OS === 'web' ? createBrowserAdapters() : createPhoneAdapters();
const devServices = createDevServices(adapters, environment);
globalThis.trailmarkDevControls = devServices.controls;

registerRootComponent(() => createElement(DevApp, { ...devServices, isPanelVisible }));
