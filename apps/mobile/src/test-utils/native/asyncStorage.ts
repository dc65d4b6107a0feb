import { failIfDue, nativeCall, state } from '../state';

const ANDROID_CAPACITY = 6 * 1024 * 1024;

const items = () => state().asyncStorage;
const read = (key) => items().get(key) ?? null;

function write(key, value) {
  failIfDue('storageWrites');
  if (typeof value !== 'string') throw new Error('AsyncStorage holds only strings.');
  const others = [...items()].reduce((sum, [k, v]) => sum + (k === key ? 0 : v.length), 0);
  if (others + value.length > ANDROID_CAPACITY) throw new Error('database or disk is full');
  items().set(key, value);
}

export default {
  getItem: nativeCall(read),
  setItem: nativeCall(write),
  removeItem: nativeCall((key) => void items().delete(key)),
  getAllKeys: nativeCall(() => [...items().keys()]),
  multiGet: nativeCall((keys) => keys.map((key) => [key, read(key)])),
  multiSet: nativeCall((pairs) => pairs.forEach(([key, value]) => write(key, value))),
  multiRemove: nativeCall((keys) => keys.forEach((key) => items().delete(key))),
};
