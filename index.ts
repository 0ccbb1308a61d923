import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createAppServices } from '@/services/app-services';
import { createDeviceDependencies } from '@/services/device/device-dependencies';
import { createProductionBackend } from '@/services/firebase/production-backend';
import { registerBackgroundSync } from '@/services/notifications/background-sync';

const services = createAppServices({
  ...createDeviceDependencies(),
  backend: createProductionBackend(),
});

registerBackgroundSync(services.account);
registerRootComponent(() => createElement(App, { services }));
