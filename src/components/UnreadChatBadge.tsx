import { View, type StyleProp, type ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../hooks/useStore';
import { selectUnreadChat } from '../store/selectors/unreadChat';
import { Badge } from './ui';

interface UnreadChatBadgeProps {
  itemId: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the item's chat is read. */
export function UnreadChatBadge({ itemId, style }: UnreadChatBadgeProps) {
  const unreadChat = useAppSelector(state => selectUnreadChat(state, itemId), shallowEqual);
  if (!unreadChat) {
    return null;
  }
  const { label, hasMention } = unreadChat;
  return (
    <View
      role="img"
      aria-label={`${label} unread${hasMention ? ', mentions you' : ''}`}
      style={style}
    >
      <Badge label={label} tone="brand" icon={hasMention ? 'at' : 'chatbubble'} />
    </View>
  );
}
