import { registerRootComponent } from 'expo';

import { App } from './App';
import { checkForNews } from './src/application/tracking/backgroundCheck';
import { defineBackgroundCheck } from './src/device/push/backgroundCheck';

defineBackgroundCheck(checkForNews);
registerRootComponent(App);
