const FIRST_GAP_MS = 1000;
const LONGEST_GAP_MS = 30_000;

/** Runs `action` at once after a quiet spell, and at growing gaps while it keeps being asked for. */
export function spacedOut(action: () => void): () => void {
  let lastRun = -Infinity;
  let gap = 0;
  let waiting = false;

  function run() {
    waiting = false;
    lastRun = Date.now();
    gap = Math.min(LONGEST_GAP_MS, 2 * gap || FIRST_GAP_MS);
    action();
  }

  return () => {
    if (waiting) return;
    const quietFor = Date.now() - lastRun;
    if (quietFor > 2 * LONGEST_GAP_MS) gap = 0;
    if (quietFor >= gap) return run();
    waiting = true;
    setTimeout(run, Math.min(gap, gap - quietFor));
  };
}
