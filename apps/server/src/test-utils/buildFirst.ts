/** Some tests run the bundle as a process of its own. */
export async function setup() {
  await import('../../build.js');
}
