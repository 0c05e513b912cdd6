import { useState } from 'react';

export interface SheetControls {
  isVisible: boolean;
  onClose(): void;
  onHidden(): void;
}

/**
 * Controls a sheet about one subject. `subject` is set until the sheet has hidden, so a sheet that
 * is rendered only with a subject finishes its exit, and starts with fresh state each time.
 */
export function useSheet<Subject>() {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const openSheet = (nextSubject: Subject) => {
    setSubject(nextSubject);
    setIsVisible(true);
  };
  const controls: SheetControls = {
    isVisible,
    onClose: () => setIsVisible(false),
    onHidden: () => setSubject(null),
  };

  return { subject, openSheet, controls };
}
