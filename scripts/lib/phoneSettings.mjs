const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

/** What `npm run phone` gives the stand-in and Expo. `interfaces` is os.networkInterfaces(). */
export function phoneSettings(env, interfaces) {
  const addresses = Object.values(interfaces).flatMap((all) => all.map(({ address }) => address));
  const host = env.HOST ?? addresses.find((address) => PRIVATE_ADDRESS.test(address));
  if (!host) throw new Error('No local network found. Name an address of this computer in HOST.');
  const port = env.PORT ?? '4000';

  return {
    // Always in memory: others on the network can reach it, and it speaks plain http.
    standIn: { HOST: host, PORT: port, DATA_DIR: ':memory:' },
    expoHost: host === '127.0.0.1' ? 'localhost' : 'lan',
    expo: {
      APP_VARIANT: 'development',
      EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  };
}
