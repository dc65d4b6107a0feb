import { fromRoot, run } from './run.mjs';

export const expoCli = fromRoot('node_modules/expo/bin/cli');

/** Expo contacts none of its services, and a developer's .env file changes nothing. */
export const expoSettings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

/** A release's settings, with an address that no phone could reach. */
export const releaseSettings = {
  APP_VARIANT: undefined,
  EXPO_PUBLIC_SERVER_URL: 'https://requests.invalid',
};

export function expo(args, { cwd = 'apps/mobile', env } = {}) {
  run(process.execPath, [expoCli, ...args], { cwd, env: { ...expoSettings, CI: '1', ...env } });
}
