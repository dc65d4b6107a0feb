import type { Page } from '@playwright/test';

/**
 * Runs in the page. Metro hands each module to the global `__d`, so the two adapters that a browser
 * cannot serve are replaced as they load, and the build under test is the one that ships.
 */
function replaceAdapters() {
  const replacements = [
    {
      guardToken: async () => true,
      canUseBiometrics: async () => true,
      releaseToken: async () => ({ outcome: 'cancelled' }),
    },
    { isRooted: async () => true },
  ];
  type Factory = (...metro: { exports: object }[]) => void;
  const replacing =
    (factory: Factory): Factory =>
    (...metro) => {
      factory(...metro);
      const module = metro[4]!;
      const replacement = replacements.find(
        (one) => Object.keys(one)[0]! in Object(module.exports)
      );
      if (replacement) module.exports = { ...module.exports, ...replacement };
    };

  type Define = (factory: Factory, ...rest: unknown[]) => void;
  let define: Define | undefined;
  Object.defineProperty(globalThis, '__d', {
    get: () => define,
    set(metroDefine: Define) {
      define = (factory, ...rest) => metroDefine(replacing(factory), ...rest);
    },
  });
}

/** A rooted phone with a sensor, whose owner dismisses the prompt at each launch. */
export async function asRootedPhoneWithSensor(page: Page) {
  await page.addInitScript(replaceAdapters);
}
