import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { commentBodyField } from '../../../../domain/fields';
import { LIMITS } from '../../../../domain/limits';
import type { CommentKind, WorkItem } from '../../../../domain/models';
import { IconButton, TextField } from '../../../components/ui';
import { useDraft } from '../../../hooks/useDraft';
import { useAppDispatch } from '../../../hooks/useStore';
import { getDraftKey } from '../../../store/slices/drafts';
import { createThemedStyles } from '../../../theme';
import { queueWrite } from '../../../usecases/queueWrite';
import { COMMENT_TEXTS } from './commentTexts';

interface CommentComposerProps {
  item: WorkItem;
  kind: CommentKind;
  /** Why the user cannot comment, or null. */
  blocker: string | null;
  onFocus(): void;
}

export function CommentComposer({ item, kind, blocker, onFocus }: CommentComposerProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { draft, draftRef, changeDraft, clearDraft } = useDraft(getDraftKey(kind, item.id));
  const [error, setError] = useState<string>();
  const hasText = draft.text.trim() !== '';

  const postComment = () => {
    const { data: body, error: parseError } = commentBodyField.safeParse(draftRef.current.text);
    const refusal = body
      ? dispatch(queueWrite(item, { kind: 'addComment', commentKind: kind, body }))
      : parseError?.issues[0]?.message;
    if (refusal) {
      setError(refusal);
    } else {
      clearDraft();
      Keyboard.dismiss();
    }
  };

  // A draft stays on screen even when it cannot be posted, so that it can be copied.
  if (blocker && !hasText) {
    return null;
  }
  return (
    <View style={styles.row}>
      <TextField
        label={COMMENT_TEXTS[kind].inputLabel}
        isLabelHidden
        placeholder={COMMENT_TEXTS[kind].placeholder}
        multiline
        minLines={1}
        limit={LIMITS.commentLength}
        value={draft.text}
        error={hasText ? (blocker ?? error) : undefined}
        onChangeText={text => {
          setError(undefined);
          changeDraft({ text });
        }}
        onFocus={onFocus}
        style={styles.field}
      />
      {hasText && (
        <IconButton
          variant="filled"
          icon="arrow-up"
          label="Post"
          isDisabled={blocker !== null}
          onPress={postComment}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  button: { marginTop: (sizes.control - sizes.touchTarget) / 2 },
}));
