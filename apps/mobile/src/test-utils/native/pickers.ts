// expo-image-picker and expo-document-picker. Neither reports a size or type to rely on.
import { nativeCall, state } from '../state';
import { leaveInCache } from './disk';

export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

function pick(folder, nameField) {
  const assets = (state().picks.shift() ?? []).map(({ name, bytes }) => ({
    [nameField]: name,
    uri: leaveInCache(folder, name, bytes),
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const requestCameraPermissionsAsync = nativeCall(() => {
  state().asked.push('camera');
  return { granted: state().allows.camera };
});

export const launchCameraAsync = nativeCall(() => {
  if (!state().allows.camera) throw new Error('Missing camera permission.');
  return pick('ImagePicker', 'fileName');
});

export const launchImageLibraryAsync = nativeCall(() => pick('ImagePicker', 'fileName'));

export const getDocumentAsync = nativeCall(() => pick('DocumentPicker', 'name'));

export const getPendingResultAsync = nativeCall(() => {
  const assets = state().pendingPick;
  state().pendingPick = null;
  return assets && { canceled: false, assets };
});
