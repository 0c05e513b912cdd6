import { noop } from 'es-toolkit';
import { createContext, useContext, useEffect, useReducer, type PropsWithChildren } from 'react';

const HasOpenModalContext = createContext(false);
const AddToCountContext = createContext<(delta: number) => void>(noop);

/** Counts the sheets and dialogs that cover the screen. */
export function OpenModalsProvider({ children }: PropsWithChildren) {
  const [modalCount, addToCount] = useReducer((count: number, delta: number) => count + delta, 0);
  return (
    <AddToCountContext value={addToCount}>
      <HasOpenModalContext value={modalCount > 0}>{children}</HasOpenModalContext>
    </AddToCountContext>
  );
}

export function useReportOpenModal(isOpen: boolean): void {
  const addToCount = useContext(AddToCountContext);
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    addToCount(1);
    return () => addToCount(-1);
  }, [addToCount, isOpen]);
}

export function useHasOpenModal(): boolean {
  return useContext(HasOpenModalContext);
}
