import { useEffect, useImperativeHandle } from 'react';

import { state } from '../state';

/** It takes a moment to slide away, and only then says that it has closed. */
export function BottomSheet({ ref, onClose, children }) {
  useEffect(() => {
    state().sheetOpen = true;
  }, []);
  useImperativeHandle(ref, () => ({
    async close() {
      await Promise.resolve();
      if (!state().sheetOpen) return;
      state().sheetOpen = false;
      onClose();
    },
  }));
  return children;
}
