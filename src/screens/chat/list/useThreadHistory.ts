import { useCallback, useEffect, useState } from 'react';
import { useRequest } from '../../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectThread } from '../../../store/selectors/chatMessages';
import { selectIsLive } from '../../../store/selectors/device';
import { toastShown } from '../../../store/slices/toast';
import { loadMessagesAfter, loadOlderMessages } from '../../../usecases/loadOlderMessages';

const HIGHLIGHT_DURATION_MS = 1500;

/** Loads the older part of a thread, page by page or as far back as one row. */
export function useThreadHistory(itemId: string) {
  const dispatch = useAppDispatch();
  const hasOlder = useAppSelector(state => selectThread(state, itemId).hasOlder);
  const isLive = useAppSelector(selectIsLive);
  const { runRequest: runPageRequest, failure: pageFailure } = useRequest();
  const { runRequest: runJumpRequest, isBusy: isJumping } = useRequest();
  /** The row to scroll to and highlight. Each jump sets a new object once its row is loaded. */
  const [jumpTarget, setJumpTarget] = useState<{ rowKey: string } | null>(null);

  useEffect(() => {
    if (!jumpTarget) {
      return;
    }
    const timer = setTimeout(() => setJumpTarget(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [jumpTarget]);

  // A page that is requested offline loads when the connection returns.
  const [isPageRequested, setIsPageRequested] = useState(false);
  const requestOlderPage = useCallback(() => setIsPageRequested(hasOlder), [hasOlder]);
  useEffect(() => {
    if (isPageRequested && isLive) {
      void runPageRequest(() =>
        dispatch(loadOlderMessages(itemId)).finally(() => setIsPageRequested(false)),
      );
    }
  }, [dispatch, isLive, isPageRequested, itemId, runPageRequest]);

  /** `afterAt` is a server time before that of the row. */
  const jumpToRow = useCallback(
    async (rowKey: string, afterAt: number) => {
      const outcome = await runJumpRequest(() => dispatch(loadMessagesAfter(itemId, afterAt)));
      if (outcome.isSuccess) {
        setJumpTarget({ rowKey });
      } else if (outcome.failure) {
        dispatch(toastShown({ message: outcome.failure.message }));
      }
    },
    [dispatch, itemId, runJumpRequest],
  );

  return {
    hasOlder,
    hasPageFailed: pageFailure !== null,
    requestOlderPage,
    isJumping,
    jumpTarget,
    jumpToRow,
  };
}
