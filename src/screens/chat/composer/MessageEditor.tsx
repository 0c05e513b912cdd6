import { useRef } from 'react';
import type { TextInput } from 'react-native';
import type { WorkItem } from '../../../../domain/models';
import { createPreview } from '../../../../domain/text';
import { useDraft } from '../../../hooks/useDraft';
import { useAppDispatch } from '../../../hooks/useStore';
import type { RootState } from '../../../store/rootReducer';
import { selectMessages, type DisplayedMessage } from '../../../store/selectors/chatMessages';
import { getEditDraftKey } from '../../../store/slices/drafts';
import { editMessage } from '../../../usecases/editMessage';
import { ComposerBanner } from './ComposerBanner';
import { MessageForm } from './MessageForm';

/** The message whose edit was neither saved nor cancelled when the user left the chat. */
export function selectUnfinishedEditId(state: RootState, itemId: string): string | null {
  const messages = selectMessages(state, itemId);
  return (
    messages.find(({ id, deleted }) => !deleted && getEditDraftKey(id, itemId) in state.drafts)
      ?.id ?? null
  );
}

interface MessageEditorProps {
  item: WorkItem;
  message: DisplayedMessage;
  onClose(): void;
}

export function MessageEditor({ item, message, onClose }: MessageEditorProps) {
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const draftControls = useDraft(getEditDraftKey(message.id, item.id), {
    text: message.body,
    mentionIds: message.mentions,
  });

  const cancelEdit = () => {
    draftControls.clearDraft();
    onClose();
  };

  return (
    <MessageForm
      mode="edit"
      projectId={item.projectId}
      inputRef={inputRef}
      draftControls={draftControls}
      banner={
        <ComposerBanner
          icon="create-outline"
          title="Editing your message"
          preview={createPreview(message.body)}
          cancelLabel="Cancel editing"
          onCancel={cancelEdit}
        />
      }
      onSubmit={content => dispatch(editMessage(item, message, content))}
      onSubmitted={onClose}
    />
  );
}
