import { View } from 'react-native';
import { AppText, Icon } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectSeenText, selectTypingText } from '../../../store/selectors/presence';
import { createThemedStyles } from '../../../theme';

/** Who is typing and who has seen the newest message. It keeps its height while empty. */
export function PresenceLine({ itemId }: { itemId: string }) {
  const styles = useStyles();
  const typingText = useAppSelector(state => selectTypingText(state, itemId));
  const seenText = useAppSelector(state => selectSeenText(state, itemId));
  return (
    <View style={styles.line}>
      <View style={styles.part}>
        {typingText && <Icon name="ellipsis-horizontal" size={16} color="brand" />}
        <AppText variant="metaMedium" color="brand" numberOfLines={1} style={styles.text}>
          {typingText}
        </AppText>
      </View>
      {seenText && (
        <View style={styles.part}>
          <AppText variant="meta" color="faint" numberOfLines={1} style={styles.text}>
            {seenText}
          </AppText>
          <Icon name="checkmark-done" size={14} color="brand" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: spacing.xl + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  part: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
}));
