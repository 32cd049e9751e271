import type { ReactElement } from 'react';
import { create } from 'zustand';

import { DoubleTapGuard } from './DoubleTapGuard';

const useClosedSheetCount = create(() => 0);

export function reportSheetClosed(): void {
  useClosedSheetCount.setState((count) => count + 1);
}

/** Covers the app briefly after a sheet closes, because a control is uncovered under the finger. */
export function SheetCloseGuard(): ReactElement | null {
  const closedSheetCount = useClosedSheetCount();
  return closedSheetCount > 0 ? <DoubleTapGuard key={closedSheetCount} /> : null;
}
