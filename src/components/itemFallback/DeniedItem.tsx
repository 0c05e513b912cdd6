import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { DENIAL_FAILURES, type ItemDenial } from '../../../domain/itemDenial';
import { useCopyText } from '../../hooks/useCopyText';
import { useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import { selectIsForeground } from '../../store/selectors/device';
import { selectItemDrafts } from '../../store/selectors/drafts';
import { draftsRemoved } from '../../store/slices/drafts';
import { toastShown } from '../../store/slices/toast';
import { AppText, Card, EmptyState } from '../ui';
import { ItemFallbackFrame } from './ItemFallbackFrame';

function selectUnsentText(state: RootState, itemId: string): string {
  return selectItemDrafts(state, itemId)
    .map(draft => draft.text)
    .join('\n\n');
}

interface DeniedItemProps {
  itemId: string;
  itemKey?: string;
  denial: ItemDenial;
  hasOpenModal?: boolean;
}

/**
 * Tells the user and returns Home, once this screen is in view. If the item has drafts it shows
 * their text instead, and waits for the user.
 */
export function DeniedItem({ itemId, itemKey, denial, hasOpenModal }: DeniedItemProps) {
  const store = useStore<RootState>();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const unsentText = useAppSelector(state => selectUnsentText(state, itemId));
  const isInView = isFocused && isForeground && !hasOpenModal;

  const returnHome = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' }));

  const returnHomeIfNoDrafts = useEffectEvent(() => {
    // Read from the store, because a composer saves its draft on unmount, after this render.
    if (selectUnsentText(store.getState(), itemId) === '') {
      store.dispatch(toastShown({ message: DENIAL_FAILURES[denial].message }));
      returnHome();
    }
  });
  useEffect(() => {
    if (isInView) {
      returnHomeIfNoDrafts();
    }
  }, [isInView]);

  const discardDraftsAndReturn = () => {
    returnHome();
    const drafts = selectItemDrafts(store.getState(), itemId);
    store.dispatch(draftsRemoved(drafts.map(draft => draft.key)));
  };

  const copyDraftsAndReturn = () => {
    copyText(unsentText);
    discardDraftsAndReturn();
  };

  const recoveryProps = {
    message: 'You had not sent this yet.',
    action: { label: 'Copy and go to Inbox', onPress: copyDraftsAndReturn },
    secondaryAction: { label: 'Discard text', onPress: discardDraftsAndReturn },
    children: (
      <Card style={styles.draft}>
        <AppText selectable>{unsentText}</AppText>
      </Card>
    ),
  };

  return (
    <ItemFallbackFrame itemKey={itemKey}>
      <EmptyState
        icon={denial === 'deleted' ? 'trash-outline' : 'lock-closed-outline'}
        tone="red"
        title={DENIAL_FAILURES[denial].message}
        {...(unsentText !== '' && recoveryProps)}
      />
    </ItemFallbackFrame>
  );
}

const styles = StyleSheet.create({ draft: { alignSelf: 'stretch' } });
