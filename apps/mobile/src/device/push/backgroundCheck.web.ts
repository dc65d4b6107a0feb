// A closed page runs nothing.
export const readableWhileLocked = {};

export function defineBackgroundCheck(): void {}

export async function scheduleBackgroundCheck(): Promise<void> {}

export async function whenInForeground(): Promise<void> {}
