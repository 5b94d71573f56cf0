import {createContext, useState} from 'react';

export interface SheetControls {
  isVisible: boolean;
  onClose(): void;
}

interface SheetState<Subject> {
  /** Null until the first opening. It is kept after closing, for the closing animation. */
  subject: Subject | null;
  /** Changes at each opening. Use it as the sheet's `key` to reset its form. */
  key: number;
  controls: SheetControls;
  openSheet(subject: Subject): void;
}

let openingCount = 0;

export function useSheet<Subject = void>(): SheetState<Subject> {
  const [opening, setOpening] = useState(() => ({
    key: ++openingCount,
    subject: null as Subject | null,
  }));
  const [isVisible, setIsVisible] = useState(false);
  return {
    ...opening,
    controls: {isVisible, onClose: () => setIsVisible(false)},
    openSheet(subject) {
      setOpening({key: ++openingCount, subject});
      setIsVisible(true);
    },
  };
}

/** False inside a sheet until its opening animation has ended. */
export const IsPresentedContext = createContext(true);
