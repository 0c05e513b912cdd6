import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { ItemLabel } from '../../components/ItemLabel';
import { getMuteToggle } from '../../components/muteToggle';
import { ActionSheet, type SheetAction } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useStore';
import type { Conversation } from '../../store/selectors/conversations';
import { markChatSeen } from '../../usecases/markChatSeen';
import { setItemMuted } from '../../usecases/setItemMuted';

interface ConversationMenuProps {
  /** Null hides the menu. */
  conversation: Conversation | null;
  onClose(): void;
}

export function ConversationMenu({ conversation, onClose }: ConversationMenuProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  const listActions = ({ item, isMuted, unread }: Conversation) =>
    compact<SheetAction | null>([
      unread && {
        label: 'Mark as read',
        icon: 'checkmark-done-outline',
        onPress: () => dispatch(markChatSeen(item.id)),
      },
      {
        ...getMuteToggle(isMuted),
        onPress: () => dispatch(setItemMuted(item.id, !isMuted)),
      },
      {
        label: 'Open the item',
        icon: 'document-text-outline',
        opensScreen: true,
        onPress: () => navigation.navigate('Item', { itemId: item.id }),
      },
    ]);

  return (
    <ActionSheet
      isVisible={conversation !== null}
      title="Chat"
      subtitle={
        conversation && (
          <ItemLabel itemKey={conversation.item.key} title={conversation.item.title} />
        )
      }
      actions={conversation ? listActions(conversation) : []}
      onClose={onClose}
    />
  );
}
