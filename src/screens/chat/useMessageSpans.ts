import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { Linking } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  parseMessageText,
  type MessageContent,
  type MessageLink,
} from '../../../domain/messageText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectProjectsById } from '../../store/selectors/directory';
import { toastShown } from '../../store/slices/toast';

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

export function useOpenLink() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (link: MessageLink) => {
    if (link.kind === 'itemKey') {
      navigation.navigate('ItemLink', { itemKey: link.itemKey });
    } else {
      Linking.openURL(link.url).catch(() =>
        dispatch(toastShown({ message: 'That link could not be opened.' })),
      );
    }
  };
}
