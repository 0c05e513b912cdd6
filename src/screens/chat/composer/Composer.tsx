import { throttle } from 'es-toolkit';
import { useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'react-redux';
import type { MessageContent } from '../../../../domain/messageText';
import type { WorkItem } from '../../../../domain/models';
import { useDraft } from '../../../hooks/useDraft';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { RootState } from '../../../store/rootReducer';
import { selectMessage } from '../../../store/selectors/chatMessages';
import { getDraftKey } from '../../../store/slices/drafts';
import { messageTyped } from '../../../store/slices/presence';
import { queueWrite } from '../../../usecases/queueWrite';
import { ReplyBanner } from './ComposerBanner';
import { focusInput } from './focusInput';
import { MessageEditor, selectUnfinishedEditId } from './MessageEditor';
import { MessageForm } from './MessageForm';

/** Keeps most keystrokes out of the store. */
const TYPING_REPORT_INTERVAL_MS = 1000;

export interface ComposerHandle {
  startReply(messageId: string): void;
  startEdit(messageId: string): void;
}

interface ComposerProps {
  ref: Ref<ComposerHandle>;
  item: WorkItem;
  onSent(): void;
}

/** Writes a new message, or edits an earlier one while the new message's draft waits. */
export function Composer({ ref, item, onSent }: ComposerProps) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const inputRef = useRef<TextInput>(null);
  const draftControls = useDraft(getDraftKey('chat', item.id));
  const { draft, draftRef, changeDraft } = draftControls;
  const [editedId, setEditedId] = useState(() => selectUnfinishedEditId(store.getState(), item.id));
  const editedMessage = useAppSelector(state =>
    editedId === null ? undefined : selectMessage(state, item.id, editedId),
  );
  const isEditing = editedMessage !== undefined && !editedMessage.deleted;
  const [hasShownEditor, setHasShownEditor] = useState(false);
  if (isEditing && !hasShownEditor) {
    setHasShownEditor(true);
  }

  const changeReply = (replyToId?: string) => changeDraft({ ...draftRef.current, replyToId });

  useImperativeHandle(ref, () => ({
    startReply(messageId) {
      setEditedId(null);
      changeReply(messageId);
      focusInput(inputRef.current);
    },
    startEdit: setEditedId,
  }));

  const reportTyping = useMemo(
    () =>
      throttle(() => dispatch(messageTyped(item.id)), TYPING_REPORT_INTERVAL_MS, {
        edges: ['leading'],
      }),
    [dispatch, item.id],
  );

  const sendMessage = (content: MessageContent) => {
    const replyToId = draftRef.current.replyToId ?? null;
    return dispatch(queueWrite(item, { kind: 'sendMessage', ...content, replyToId }));
  };

  if (isEditing) {
    return (
      <MessageEditor
        key={editedMessage.id}
        item={item}
        message={editedMessage}
        onClose={() => setEditedId(null)}
      />
    );
  }
  return (
    <MessageForm
      mode="send"
      replacesEditor={hasShownEditor}
      projectId={item.projectId}
      inputRef={inputRef}
      draftControls={draftControls}
      banner={
        draft.replyToId && (
          <ReplyBanner itemId={item.id} messageId={draft.replyToId} onCancel={changeReply} />
        )
      }
      onType={reportTyping}
      onSubmit={sendMessage}
      onSubmitted={onSent}
    />
  );
}
