/** A browser cannot block capture. The page only records what a phone would do. */
export async function setCaptureBlocked(blocked: boolean): Promise<void> {
  document.documentElement.dataset.captureBlocked = String(blocked);
}
