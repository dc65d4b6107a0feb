// A browser has no secure storage, which is why only the stand-in serves the web build.
const keyOf = (name: string) => `secret.${name}`;

export async function readSecret(name: string): Promise<string | null> {
  return localStorage.getItem(keyOf(name));
}

export async function writeSecret(name: string, value: string): Promise<void> {
  localStorage.setItem(keyOf(name), value);
}

export async function deleteSecret(name: string): Promise<void> {
  localStorage.removeItem(keyOf(name));
}
