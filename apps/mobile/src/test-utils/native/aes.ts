import webAes from 'expo-crypto/src/aes/ExpoCryptoAES.web';

const { fromCombined } = webAes.SealedData;

webAes.SealedData.fromCombined = (combined, config) => {
  if (process.env.EXPO_OS === 'android' && typeof combined === 'string') {
    throw new Error('On Android, fromCombined takes only bytes.');
  }
  return fromCombined(combined, config);
};

export default webAes;
