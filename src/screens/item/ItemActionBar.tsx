import { View } from 'react-native';
import type { Project, WorkItem } from '../../../domain/models';
import { DockedMessages } from '../../components/FloatingMessages';
import {
  AppText,
  Icon,
  StickyFooter,
  Touchable,
  type ContentColor,
  type IconName,
} from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import { selectItemActionBlocker } from '../../store/selectors/itemRights';
import { selectIsPinned } from '../../store/selectors/pins';
import { createThemedStyles } from '../../theme';
import { setPinned } from '../../usecases/setPinned';

export type ActionBarSheet = 'route' | 'reject' | 'share';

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

/** One line that explains every disabled control on the screen, or null if there is none. */
function selectBlockerSummary(state: RootState, itemId: string, project: Project): string | null {
  const editBlocker = selectItemActionBlocker(state, itemId, 'edit');
  const shareBlocker = selectItemActionBlocker(state, itemId, 'share');
  if (project.archived) {
    return editBlocker;
  }
  if (editBlocker) {
    const rightsText = 'Only the assignee or a lead can edit, route or reject.';
    return shareBlocker ? `${rightsText} ${shareBlocker}` : rightsText;
  }
  return shareBlocker && 'You need a connection to route, reject or share.';
}

interface ItemActionBarProps {
  item: WorkItem;
  project: Project;
  onOpenSheet(kind: ActionBarSheet): void;
}

export function ItemActionBar({ item, project, onOpenSheet }: ItemActionBarProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(state => selectIsPinned(state, item.id));
  const routeBlocker = useAppSelector(state => selectItemActionBlocker(state, item.id, 'route'));
  const rejectBlocker = useAppSelector(state => selectItemActionBlocker(state, item.id, 'reject'));
  const shareBlocker = useAppSelector(state => selectItemActionBlocker(state, item.id, 'share'));
  const blockerSummary = useAppSelector(state => selectBlockerSummary(state, item.id, project));

  return (
    <>
      {/* The summary makes the bar taller than the clearance of a floating toast. */}
      {blockerSummary !== null && <DockedMessages />}
      <StickyFooter style={styles.footer}>
        {blockerSummary !== null && (
          <AppText variant="meta" color="faint" align="center" maxFontSizeMultiplier={1.5}>
            {blockerSummary}
          </AppText>
        )}
        <View role="toolbar" aria-label="Item actions" style={styles.row}>
          <ActionButton
            label="Route"
            icon="arrow-redo-outline"
            color="brand"
            blocker={routeBlocker}
            onPress={() => onOpenSheet('route')}
          />
          <ActionButton
            label="Reject"
            icon="arrow-undo-outline"
            color="red"
            blocker={rejectBlocker}
            onPress={() => onOpenSheet('reject')}
          />
          <ActionButton
            label="Share"
            icon="share-social-outline"
            blocker={shareBlocker}
            onPress={() => onOpenSheet('share')}
          />
          <ActionButton
            label={isPinned ? 'Unpin' : 'Pin'}
            icon={isPinned ? 'bookmark' : 'bookmark-outline'}
            blocker={project.archived && !isPinned ? blockerSummary : null}
            onPress={() => dispatch(setPinned(item, !isPinned))}
          />
        </View>
      </StickyFooter>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 6 },
  row: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
