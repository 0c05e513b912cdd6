import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { parseMessageText, type MessageContent } from '../../domain/messageText';
import { createSelector } from '../store/createSelector';
import { selectProjectsById } from '../store/selectors/directory';
import { useAppSelector } from './useStore';

const selectProjectKeys = createSelector([selectProjectsById], projects =>
  Object.values(projects).map(project => project.key),
);

export function useMessageSpans({ body, mentions }: MessageContent) {
  const projectKeys = useAppSelector(selectProjectKeys, shallowEqual);
  const mentionedUsers = useAppSelector(
    state => mentions.flatMap(userId => state.directory.users[userId] ?? []),
    shallowEqual,
  );
  return useMemo(
    () => parseMessageText(body, mentionedUsers, projectKeys),
    [body, mentionedUsers, projectKeys],
  );
}
