// expo-image-picker and expo-document-picker. Neither reports a size or type to rely on.
import { nativeCall, state } from '../state';
import { leaveInCache } from './disk';

export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

function pick(folder, nameField) {
  if (process.env.EXPO_OS === 'ios' && state().sheetOpen)
    throw new Error('iOS presents nothing over a sheet that is leaving.');
  const assets = (state().picks.shift() ?? []).map(({ name, bytes, uri, fails }) => {
    if (fails) throw new Error('java.io.FileNotFoundException');
    // Android's gallery gives the original's own address when it cannot tell its type.
    return { [nameField]: name, uri: uri ?? leaveInCache(folder, name, bytes) };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const requestCameraPermissionsAsync = nativeCall(() => {
  state().asked.push('camera');
  return { granted: state().allows.camera };
});

export const launchCameraAsync = nativeCall(() => {
  if (!state().allows.camera) throw new Error('Missing camera permission.');
  if (!state().allows.storage) {
    throw Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    });
  }
  return pick('ImagePicker', 'fileName');
});

export const launchImageLibraryAsync = nativeCall(() => pick('ImagePicker', 'fileName'));

export const getDocumentAsync = nativeCall(() => {
  if (process.env.EXPO_OS === 'ios') {
    for (const { name, bytes } of state().picks[0] ?? [])
      leaveInCache('../tmp/app-Inbox', name, bytes);
  }
  return pick('DocumentPicker', 'name');
});
