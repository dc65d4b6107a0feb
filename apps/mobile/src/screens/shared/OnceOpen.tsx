import type { ReactNode } from 'react';

import { useSession } from '../../application/session';

/** Holds back what needs the account, while the frame around it is drawn. */
export function OnceOpen({ children }: Readonly<{ children: ReactNode }>) {
  return useSession(({ phase }) => phase === 'signedIn') && children;
}
