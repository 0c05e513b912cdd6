import { shallowEqual } from 'react-redux';
import { formatNewMessages } from '../../../../domain/unreadMessages';
import { Button, IconButton } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsOnline } from '../../../store/selectors/device';
import { selectUnreadChat } from '../../../store/selectors/unreadChat';
import { createThemedStyles } from '../../../theme';

interface JumpToUnreadButtonProps {
  label: string;
  isBusy: boolean;
  onPress(): void;
}

/** Hidden while offline, because its target is older than the cached messages. */
export function JumpToUnreadButton(buttonProps: JumpToUnreadButtonProps) {
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) {
    return null;
  }
  return (
    <Button
      {...buttonProps}
      variant="secondary"
      isCompact
      icon="arrow-up"
      aria-label={`Jump to the first of ${buttonProps.label}`}
      style={[styles.floating, styles.top]}
    />
  );
}

export function JumpToEndButton({ itemId, onPress }: { itemId: string; onPress(): void }) {
  const styles = useStyles();
  const unread = useAppSelector(state => selectUnreadChat(state, itemId), shallowEqual);
  return unread ? (
    <Button
      variant="secondary"
      isCompact
      icon={unread.hasMention ? 'at' : 'arrow-down'}
      label={formatNewMessages(unread)}
      onPress={onPress}
      style={[styles.floating, styles.bottom]}
    />
  ) : (
    <IconButton
      icon="chevron-down"
      label="Jump to the newest message"
      onPress={onPress}
      style={[styles.floating, styles.bottom, styles.corner]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing, tones }) => ({
  floating: {
    position: 'absolute',
    alignSelf: 'center',
    borderColor: tones.brand.text,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    boxShadow: shadows.raised,
  },
  top: { top: spacing.md },
  bottom: { bottom: spacing.md },
  corner: { right: spacing.md },
}));
