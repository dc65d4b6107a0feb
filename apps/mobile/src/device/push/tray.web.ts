// expo-notifications cannot schedule in a browser, where the app's own banner is the only push.
export function nameChannel(): void {}

export async function prepare(): Promise<void> {}

export async function permission(): Promise<'denied'> {
  return 'denied';
}

export async function askPermission(): Promise<void> {}

export async function show(): Promise<void> {}

export async function withdraw(): Promise<void> {}

export function watchTaps(): () => void {
  return () => {};
}

export async function clear(): Promise<void> {}
