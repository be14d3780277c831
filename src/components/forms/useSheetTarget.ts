import { useState } from 'react';

export type SheetVisibility = { isVisible: boolean; onClose: () => void };

type SheetTarget<Target> = {
  /** Outlives the closing, so that the sheet keeps its text while it slides away. */
  target: Target | null;
  open: (target: Target) => void;
  sheetProps: SheetVisibility;
};

/** The state of one sheet that serves every row of a list. */
export function useSheetTarget<Target>(): SheetTarget<Target> {
  const [target, setTarget] = useState<Target | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  function open(nextTarget: Target): void {
    setTarget(nextTarget);
    setIsVisible(true);
  }

  return { target, open, sheetProps: { isVisible, onClose: () => setIsVisible(false) } };
}
