import { useEffect, useState, type ReactNode } from 'react';

const A_MOMENT_MS = 600;

/** Holds back what would only flicker if its cause passed at once. */
export function Delayed({ children }: Readonly<{ children: ReactNode }>) {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const waiting = setTimeout(() => setLasted(true), A_MOMENT_MS);
    return () => clearTimeout(waiting);
  }, []);
  return lasted && children;
}
