// The Expo modules of which the app makes one call each.
import { failIfDue, nativeCall, state } from '../state';

export const clipboard = {
  setStringAsync: nativeCall((text) => {
    state().clipboard = text;
    return true;
  }),
};

export const device = {
  isRootedExperimentalAsync: nativeCall(() => {
    if (state().rooted === 'throws') throw new Error('The root check failed.');
    return state().rooted;
  }),
};

export const intentLauncher = {
  startActivityAsync: nativeCall((action, { data, type, flags }) => {
    if (process.env.EXPO_OS !== 'android') throw new Error('Not available on iOS.');
    if (!data.startsWith('content:')) throw new Error('android.os.FileUriExposedException');
    if (action !== 'android.intent.action.VIEW' || !state().hasViewer) {
      throw new Error('android.content.ActivityNotFoundException: No Activity found');
    }
    // The viewer can read the file only with FLAG_GRANT_READ_URI_PERMISSION.
    const bytes = flags & 1 ? state().files.get(data.replace('content:', 'file:')) : undefined;
    state().viewed.push({ uri: data, mimeType: type, bytes });
  }),
};

export const keepAwake = {
  activateKeepAwakeAsync: nativeCall((tag) => {
    failIfDue('wakeLocks');
    state().awakeTags.add(tag);
  }),
  deactivateKeepAwake: nativeCall((tag) => void state().awakeTags.delete(tag)),
};

export const localization = { getLocales: () => [state().locale] };

export const sharing = {
  shareAsync: nativeCall((uri, { mimeType }) => {
    state().shared.push({ uri, mimeType, bytes: state().files.get(uri) });
  }),
};

export const updates = {
  reloadAsync: nativeCall(() => {
    if (__DEV__) throw new Error('Updates.reloadAsync cannot be used in development.');
    state().reloads.push('release');
  }),
};

export const webBrowser = {
  openBrowserAsync: nativeCall((url) => void state().openedLinks.push(url)),
};
