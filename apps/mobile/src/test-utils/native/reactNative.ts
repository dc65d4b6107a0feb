import { listen, state } from '../state';

const presetMock = (name) =>
  jest.requireActual(`@react-native/jest-preset/jest/mocks/${name}`).default;

export const AppState = {
  get currentState() {
    return state().appState;
  },
  addEventListener: (event, handler) => listen(event === 'change' ? 'appState' : event, handler),
};

// Fixed when the app starts: a change shows only after phone.killApp().
const { allowed, forced } = state().direction;
const isRTL = forced || (allowed && state().locale.languageCode === 'ar');

export const I18nManager = {
  isRTL,
  getConstants: () => ({ isRTL, doLeftAndRightSwapInRTL: true }),
  allowRTL: (allow) => void (state().direction.allowed = allow),
  forceRTL: (force) => void (state().direction.forced = force),
};

export const AccessibilityInfo = {
  ...presetMock('AccessibilityInfo'),
  announceForAccessibilityWithOptions: (text) => void state().announced.push(text),
};

export const Linking = {
  ...presetMock('Linking'),
  openURL: async (url) => void state().openedLinks.push(url),
  openSettings: async () => void state().settingsOpened++,
};
