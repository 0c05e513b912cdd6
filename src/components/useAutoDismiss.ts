import type { UnknownAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useAppDispatch } from '../hooks/useStore';
import { useHasOpenModal } from './ui/OpenModals';

/** Dismisses `content` once it has been shown for `durationMs` without a modal covering it. */
export function useAutoDismiss(
  content: object | null,
  durationMs: number,
  createDismissal: () => UnknownAction,
): void {
  const dispatch = useAppDispatch();
  const isCovered = useHasOpenModal();

  useEffect(() => {
    if (!content || isCovered) {
      return;
    }
    const timer = setTimeout(() => dispatch(createDismissal()), durationMs);
    return () => clearTimeout(timer);
  }, [content, createDismissal, dispatch, durationMs, isCovered]);
}
