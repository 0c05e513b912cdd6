import { AppText, Icon, Touchable } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { createThemedStyles, useAppTheme } from '../../theme';
import { ACTION_APPEARANCES, selectBlocker, type ItemAction } from './itemActions';

interface SwipeActionProps {
  itemId: string;
  action: ItemAction;
  onPress(action: ItemAction): void;
}

/** A tile behind a swiped card. */
export function SwipeAction({ itemId, action, onPress }: SwipeActionProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const blocker = useAppSelector(state => selectBlocker(state, itemId, action));
  const { label, icon, tone: enabledTone } = ACTION_APPEARANCES[action];
  const tone = blocker ? 'neutral' : enabledTone;

  return (
    <Touchable
      isDisabled={blocker !== null}
      accessibilityHint={blocker ?? undefined}
      onPress={() => onPress(action)}
      style={[styles.tile, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={22} color={tone} />
      <AppText variant="metaStrong" color={tone} align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
}));
