import { View } from 'react-native';
import type { WorkItem } from '../../../domain/models';
import {
  AppText,
  Icon,
  StickyFooter,
  Touchable,
  type ContentColor,
  type IconName,
} from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectItemActionBlocker } from '../../store/selectors/itemRights';
import { selectIsPinned } from '../../store/selectors/pins';
import { createThemedStyles } from '../../theme';
import { setPinned } from '../../usecases/setPinned';

interface ActionButtonProps {
  label: string;
  icon: IconName;
  color?: ContentColor;
  /** Why the action is unavailable, or null. */
  blocker: string | null;
  onPress(): void;
}

function ActionButton({ label, icon, color = 'secondary', blocker, onPress }: ActionButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={blocker ?? undefined}
      isDisabled={blocker !== null}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText variant="metaMedium" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ItemActionBarProps {
  item: WorkItem;
  onOpenSheet(kind: 'route' | 'reject' | 'share'): void;
}

export function ItemActionBar({ item, onOpenSheet }: ItemActionBarProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(state => selectIsPinned(state, item.id));
  const route = useAppSelector(state => selectItemActionBlocker(state, item.id, 'route'));
  const reject = useAppSelector(state => selectItemActionBlocker(state, item.id, 'reject'));
  const share = useAppSelector(state => selectItemActionBlocker(state, item.id, 'share'));

  return (
    <StickyFooter style={styles.footer}>
      <View role="toolbar" aria-label="Item actions" style={styles.row}>
        <ActionButton
          label="Route"
          icon="arrow-redo-outline"
          color="brand"
          blocker={route}
          onPress={() => onOpenSheet('route')}
        />
        <ActionButton
          label="Reject"
          icon="arrow-undo-outline"
          color="red"
          blocker={reject}
          onPress={() => onOpenSheet('reject')}
        />
        <ActionButton
          label="Share"
          icon="share-social-outline"
          blocker={share}
          onPress={() => onOpenSheet('share')}
        />
        <ActionButton
          label={isPinned ? 'Unpin' : 'Pin'}
          icon={isPinned ? 'bookmark' : 'bookmark-outline'}
          blocker={null}
          onPress={() => dispatch(setPinned(item, !isPinned))}
        />
      </View>
    </StickyFooter>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 6 },
  row: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
