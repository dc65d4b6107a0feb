import 'react-native-gesture-handler/jestSetup';

import { phoneFetch } from '../native/fetch';
import { state } from '../state';

for (const [name, value] of Object.entries({ ...outsideJest.globals, fetch: phoneFetch })) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
globalThis.expo.reloadAppAsync = async () => void state().reloads.push('development');

jest.mock('expo-file-system', () => require('../native/fileSystem'));
jest.mock('expo-sqlite', () => require('../native/sqlite'));
jest.mock('expo-secure-store', () => require('../native/secureStore'));
jest.mock('expo-local-authentication', () => require('../native/localAuthentication'));
jest.mock('expo-image-picker', () => require('../native/pickers'));
jest.mock('expo-document-picker', () => require('../native/pickers'));
jest.mock('expo-image-manipulator', () => require('../native/manipulator'));
jest.mock('expo-screen-capture', () => require('../native/screenCapture'));
jest.mock('expo-background-task', () => require('../native/backgroundTask'));
jest.mock('expo-task-manager', () => require('../native/backgroundTask'));
jest.mock('expo-notifications', () => require('../native/notifications'));
jest.mock('@react-native-async-storage/async-storage', () => require('../native/asyncStorage'));
jest.mock('@react-native-community/netinfo', () => require('../native/netInfo'));
jest.mock('socket.io-client', () => require('../native/socket'));

jest.mock('expo-clipboard', () => require('../native/system').clipboard);
jest.mock('expo-device', () => require('../native/system').device);
jest.mock('expo-intent-launcher', () => require('../native/system').intentLauncher);
jest.mock('expo-keep-awake', () => require('../native/system').keepAwake);
jest.mock('expo-localization', () => require('../native/system').localization);
jest.mock('expo-sharing', () => require('../native/system').sharing);
jest.mock('expo-updates', () => require('../native/system').updates);
jest.mock('expo-web-browser', () => require('../native/system').webBrowser);
// The library's own mocks of these return nothing.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm, bytes) => require('node:crypto').subtle.digest(algorithm, bytes),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('../native/reactNative').AppState,
}));
jest.mock('react-native/Libraries/ReactNative/I18nManager', () => ({
  __esModule: true,
  default: require('../native/reactNative').I18nManager,
}));
jest.mock('react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo', () => ({
  __esModule: true,
  default: require('../native/reactNative').AccessibilityInfo,
}));
jest.mock('react-native/Libraries/Linking/Linking', () => ({
  __esModule: true,
  default: require('../native/reactNative').Linking,
}));

jest.mock('@react-native-community/datetimepicker', () => require('../native/views').datePicker);
jest.mock('@expo/ui/community/bottom-sheet', () => require('../native/bottomSheet'));
jest.mock('expo-font', () => require('../native/views').fonts);
// Not flash-list's jestSetup, which names an export that 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  ...require('../native/views').listLayout,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// jest-expo's image loader still takes callbacks, where React Native now expects a promise.
jest.mock('react-native/Libraries/Image/NativeImageLoaderIOS', () => ({
  __esModule: true,
  default: { getSize: async () => [320, 240] },
}));
jest.mock('react-native/Libraries/Image/NativeImageLoaderAndroid', () => ({
  __esModule: true,
  default: { getSize: async () => ({ width: 320, height: 240 }) },
}));
