import webAes from 'expo-crypto/src/aes/ExpoCryptoAES.web';

const { fromCombined } = webAes.SealedData;

webAes.SealedData.fromCombined = (combined, config) => {
  if (process.env.EXPO_OS === 'android' && typeof combined === 'string') {
    throw new Error('On Android, fromCombined takes only bytes.');
  }
  return fromCombined(combined, config);
};

const decrypt = webAes.decryptAsync.bind(webAes);

// Android 7 to 9 size the output as if the tag were text, and the library returns all of it.
webAes.decryptAsync = async (sealed, key, options) => {
  const plain = await decrypt(sealed, key, options);
  if (process.env.EXPO_OS !== 'android') return plain;
  const padded = new Uint8Array(plain.length + sealed.tagSize);
  padded.set(plain);
  return padded;
};

export default webAes;
