import { throttle } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../store/rootReducer';
import { selectIsForeground } from '../store/selectors/device';
import { draftChanged, isBlankDraft, type Draft } from '../store/slices/drafts';
import { useAppSelector } from './useStore';

const SAVE_INTERVAL_MS = 300;
const EMPTY_DRAFT: Draft = { text: '' };

/**
 * Holds typed text in component state, and saves it as the draft `key` while typing, on leaving the
 * app and on unmount. Remount the component to change `key`.
 */
export function useDraft(key: string, initialDraft = EMPTY_DRAFT) {
  const store = useStore<RootState>();
  const isForeground = useAppSelector(selectIsForeground);
  const [draft, setDraft] = useState(() => store.getState().drafts[key] ?? initialDraft);
  /** The latest draft. A submit handler reads this, so a double tap finds it already cleared. */
  const draftRef = useRef(draft);

  const saveDraft = useMemo(
    () =>
      throttle(() => {
        store.dispatch(draftChanged({ key, draft: draftRef.current }));
      }, SAVE_INTERVAL_MS),
    [key, store],
  );
  useEffect(() => saveDraft.flush, [saveDraft, isForeground]);

  // The stack can hold two screens of one item, and each must follow what the other saves.
  useEffect(() => {
    let previousDraft = store.getState().drafts[key];
    return store.subscribe(() => {
      const storedDraft = store.getState().drafts[key];
      const ownDraft = isBlankDraft(draftRef.current) ? undefined : draftRef.current;
      if (storedDraft !== previousDraft && storedDraft !== ownDraft) {
        draftRef.current = storedDraft ?? EMPTY_DRAFT;
        setDraft(draftRef.current);
      }
      previousDraft = storedDraft;
    });
  }, [key, store]);

  const changeDraft = useCallback(
    (nextDraft: Draft) => {
      draftRef.current = nextDraft;
      setDraft(nextDraft);
      saveDraft();
    },
    [saveDraft],
  );

  const clearDraft = useCallback(() => {
    changeDraft(EMPTY_DRAFT);
    saveDraft.flush();
  }, [changeDraft, saveDraft]);

  return { draft, draftRef, changeDraft, clearDraft };
}

export type DraftControls = ReturnType<typeof useDraft>;
