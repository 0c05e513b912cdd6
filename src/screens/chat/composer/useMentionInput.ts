import { useMemo, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import {
  findMentionQuery,
  insertMention,
  insertMentionSign,
  matchMentionQuery,
  resolveMentionIds,
  type TextEdit,
} from '../../../../domain/mentions';
import type { User } from '../../../../domain/models';
import type { DraftControls } from '../../../hooks/useDraft';
import { useAppSelector } from '../../../hooks/useStore';
import { selectProjectMembers } from '../../../store/selectors/directory';
import { selectUserId } from '../../../store/selectors/session';
import { focusInput } from './focusInput';

/** Connects a text input to a draft, and suggests project members after an `@`. */
export function useMentionInput(
  projectId: string,
  { draft, draftRef, changeDraft }: DraftControls,
  inputRef: RefObject<TextInput | null>,
) {
  const userId = useAppSelector(selectUserId);
  const members = useAppSelector(state => selectProjectMembers(state, projectId));
  const candidates = useMemo(
    () => members.filter(member => member.active && member.id !== userId),
    [members, userId],
  );
  // The input's selection is controlled only after an edit by code, so that it never fights typing.
  const [cursor, setCursor] = useState({ index: draft.text.length, isControlled: true });
  const cursorIndex = Math.min(cursor.index, draft.text.length);
  const mentionQuery = findMentionQuery(draft.text, cursorIndex);

  const applyEdit = (edit: TextEdit, mentionIds = draft.mentionIds) => {
    changeDraft({ ...draft, text: edit.text, mentionIds });
    setCursor({ index: edit.cursorIndex, isControlled: true });
    focusInput(inputRef.current);
  };

  /** Forgets a picked user once the name is deleted, so a namesake can be picked instead. */
  const changeText = (text: string) => {
    const { text: previousText, mentionIds: pickedIds = [] } = draftRef.current;
    const pickedUsers = candidates.filter(user => pickedIds.includes(user.id));
    changeDraft({
      ...draftRef.current,
      text,
      mentionIds: resolveMentionIds(text, pickedUsers, pickedIds),
    });
    // The selection event can come before or after this one. A cursor at the end stays there.
    setCursor(({ index }) => ({
      index: index >= previousText.length ? text.length : index,
      isControlled: false,
    }));
  };

  const selectionProps: TextInputProps = {
    selection: cursor.isControlled ? { start: cursorIndex, end: cursorIndex } : undefined,
    onSelectionChange: ({ nativeEvent }) =>
      setCursor({ index: nativeEvent.selection.end, isControlled: false }),
  };

  return {
    candidates,
    suggestions: mentionQuery ? matchMentionQuery(candidates, mentionQuery.query) : [],
    selectionProps,
    changeText,
    startMention: () => applyEdit(insertMentionSign(draft.text, cursorIndex)),
    pickUser({ id, displayName }: User) {
      if (mentionQuery) {
        applyEdit(insertMention(draft.text, mentionQuery, displayName), [
          ...(draft.mentionIds ?? []),
          id,
        ]);
      }
    },
  };
}
