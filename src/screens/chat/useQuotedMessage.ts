import { useEffect } from 'react';
import { DELETED_MESSAGE_TEXT } from '../../../domain/messageText';
import { createPreview } from '../../../domain/text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectMessage } from '../../store/selectors/chatMessages';
import { selectIsLive } from '../../store/selectors/device';
import { selectUserName } from '../../store/selectors/directory';
import { loadQuotedMessage } from '../../usecases/loadQuotedMessage';

/** Fetches the message if the device lacks it. Until then the texts are placeholders. */
export function useQuotedMessage(itemId: string, messageId: string) {
  const dispatch = useAppDispatch();
  const message = useAppSelector(state => selectMessage(state, itemId, messageId));
  const authorName = useAppSelector(state => message && selectUserName(state, message.authorId));
  const shouldFetch = useAppSelector(state => !message && selectIsLive(state));

  useEffect(() => {
    if (shouldFetch) {
      void dispatch(loadQuotedMessage(itemId, messageId));
    }
  }, [dispatch, itemId, messageId, shouldFetch]);

  const preview = message ? createPreview(message.body) || DELETED_MESSAGE_TEXT : 'Not loaded yet';
  return { message, authorName, preview };
}
