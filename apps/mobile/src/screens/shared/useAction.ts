import { useRef, useState } from 'react';

import { asFailure, type Failure } from '../../domain/failure';

/** Runs one thing at a time, and keeps whether it is running and how it failed. */
export function useAction(action: () => Promise<unknown>) {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const running = useRef(false);

  async function run() {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    await action().catch((error) => setFailure(asFailure(error)));
    running.current = false;
    setBusy(false);
  }

  return { busy, failure, retry: run, run };
}
