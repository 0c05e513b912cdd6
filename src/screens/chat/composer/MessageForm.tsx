import { useState, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { LIMITS } from '../../../../domain/limits';
import { resolveMentionIds } from '../../../../domain/mentions';
import { messageContentSchema, type MessageContent } from '../../../../domain/messageText';
import {
  AutoGrowInput,
  CharacterCounter,
  DoubleTapGuard,
  FieldError,
  IconButton,
  StickyFooter,
} from '../../../components/ui';
import type { DraftControls } from '../../../hooks/useDraft';
import { createThemedStyles } from '../../../theme';
import { MentionSuggestions } from './MentionSuggestions';
import { useMentionInput } from './useMentionInput';

/** The input gets one line per this many points of window height, which leaves room for a keyboard. */
const WINDOW_HEIGHT_PER_LINE = 160;

const SUBMIT_BUTTONS = {
  send: { icon: 'arrow-up', label: 'Send' },
  edit: { icon: 'checkmark', label: 'Save' },
} as const;

interface MessageFormProps {
  mode: keyof typeof SUBMIT_BUTTONS;
  /** True when this form takes the place of an edit form, whose focus it takes over. */
  replacesEditor?: boolean;
  projectId: string;
  inputRef: RefObject<TextInput | null>;
  draftControls: DraftControls;
  banner: ReactNode;
  onType?(): void;
  /** Returns null once `content` is queued, or the reason why it is not. */
  onSubmit(content: MessageContent): string | null;
  onSubmitted(): void;
}

export function MessageForm({
  mode,
  replacesEditor = false,
  projectId,
  inputRef,
  draftControls,
  banner,
  onType,
  onSubmit,
  onSubmitted,
}: MessageFormProps) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const { draft, draftRef, clearDraft } = draftControls;
  const mentionInput = useMentionInput(projectId, draftControls, inputRef);
  const [error, setError] = useState<string>();
  const bodyLength = draft.text.trim().length;

  const changeText = (text: string) => {
    mentionInput.changeText(text);
    setError(undefined);
    if (text !== '') {
      onType?.();
    }
  };

  const submitDraft = () => {
    const { text, mentionIds = [] } = draftRef.current;
    // The second press of a double tap finds the draft cleared.
    if (text === '') {
      return;
    }
    const mentions = resolveMentionIds(text, mentionInput.candidates, mentionIds);
    const content = messageContentSchema.safeParse({ body: text, mentions });
    const refusal = content.success ? onSubmit(content.data) : content.error.issues[0]?.message;
    if (refusal === null) {
      clearDraft();
      onSubmitted();
    }
    setError(refusal ?? undefined);
  };

  return (
    <>
      <MentionSuggestions users={mentionInput.suggestions} onPick={mentionInput.pickUser} />
      <StickyFooter style={styles.footer}>
        {banner}
        <View style={styles.row}>
          <IconButton
            variant="plain"
            color="faint"
            icon="at"
            label="Mention someone"
            onPress={mentionInput.startMention}
          />
          <View style={styles.field}>
            <FieldError message={error} />
            <CharacterCounter count={bodyLength} limit={LIMITS.messageLength} />
            <AutoGrowInput
              {...mentionInput.selectionProps}
              ref={inputRef}
              aria-label="Message"
              placeholder="Message"
              autoFocus={mode === 'edit' || replacesEditor}
              maxLines={Math.max(2, Math.floor(height / fontScale / WINDOW_HEIGHT_PER_LINE))}
              value={draft.text}
              onChangeText={changeText}
              style={[styles.input, bodyLength > LIMITS.messageLength && styles.invalidInput]}
            />
          </View>
          <IconButton
            {...SUBMIT_BUTTONS[mode]}
            variant="filled"
            isDisabled={bodyLength === 0}
            onPress={submitDraft}
          />
          {replacesEditor && <DoubleTapGuard />}
        </View>
      </StickyFooter>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing, tones }) => ({
  footer: {
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1, gap: spacing.xs, marginRight: spacing.sm },
  input: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.page,
  },
  invalidInput: { borderColor: tones.red.text },
}));
