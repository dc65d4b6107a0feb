import { useEffect, useState, type ReactNode } from 'react';

const A_MOMENT_MS = 600;

/** Holds back what would only flicker if its cause passed at once. */
export function Delayed({
  ms = A_MOMENT_MS,
  children,
}: Readonly<{ ms?: number; children: ReactNode }>) {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const waiting = setTimeout(() => setLasted(true), ms);
    return () => clearTimeout(waiting);
  }, [ms]);
  return lasted && children;
}
