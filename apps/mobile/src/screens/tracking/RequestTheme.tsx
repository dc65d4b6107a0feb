import { hasNeutralAnswer, isOpen } from '@complaints/contracts';
import type { ReactNode } from 'react';

import type { TrackedRequest } from '../../domain/trackedRequests';
import { PaletteContext, usePalette, withoutGreen } from '../../theme/palette';

type Props = Readonly<{ request: TrackedRequest | undefined; children: ReactNode }>;

/** A detainee's answer may be a death notice, so nothing around it is green. */
export function RequestTheme({ request, children }: Props) {
  const palette = usePalette();
  const neutral = request && hasNeutralAnswer(request.type) && !isOpen(request.status);
  return (
    <PaletteContext value={neutral ? withoutGreen(palette) : palette}>{children}</PaletteContext>
  );
}
