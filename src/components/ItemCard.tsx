import { memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { formatDueText, isOverdue } from '../../domain/dueText';
import { ITEM_TYPE_LABELS } from '../../domain/labels';
import type { WorkItem } from '../../domain/models';
import { useAppSelector } from '../hooks/useStore';
import { selectToday } from '../store/selectors/device';
import { selectProject } from '../store/selectors/directory';
import { selectIsNew } from '../store/selectors/newItems';
import { selectIsPinned } from '../store/selectors/pins';
import { createThemedStyles } from '../theme';
import { IconLabel } from './IconLabel';
import { ITEM_TYPE_ICONS, STATE_TONES } from './itemAppearance';
import { PriorityLabel } from './PriorityLabel';
import { StateBadge } from './StateBadge';
import { AppText, Card, Icon, useIsNarrowLayout } from './ui';
import { UnreadChatBadge } from './UnreadChatBadge';

interface ItemCardProps extends Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  item: WorkItem;
  onPress(item: WorkItem): void;
  onLongPress?(item: WorkItem): void;
  /** Text runs that replace `item.title`, such as a title with highlighted matches. */
  title?: ReactNode;
  /** Text runs that replace `item.key`. */
  itemKey?: ReactNode;
  /** Shown at the foot of the card. The card is one button, so this must hold no control. */
  footer?: ReactNode;
  /** Makes the card a checkbox. Leave it undefined outside of a selection. */
  isSelected?: boolean;
  /** Leaves the top right corner to a pin button that the caller lays over the card. */
  hasPinButton?: boolean;
}

export const ItemCard = memo(function ItemCardView({
  item,
  onPress,
  onLongPress,
  title = item.title,
  itemKey = item.key,
  footer,
  isSelected,
  hasPinButton,
  ...accessibilityProps
}: ItemCardProps) {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const projectName = useAppSelector(state => selectProject(state, item.projectId)?.name);
  const isPinned = useAppSelector(state => selectIsPinned(state, item.id));
  const isNew = useAppSelector(state => selectIsNew(state, item));
  const isNarrow = useIsNarrowLayout();
  const isSelectable = isSelected !== undefined;

  return (
    <Card
      {...accessibilityProps}
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      stripe={STATE_TONES[item.stateCategory]}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={[styles.heading, hasPinButton && styles.besidePinButton]}>
        <Icon
          name={ITEM_TYPE_ICONS[item.type]}
          size={15}
          color="faint"
          label={ITEM_TYPE_LABELS[item.type]}
        />
        <AppText variant="identifier" color="brand">
          {itemKey}
        </AppText>
        <AppText variant="meta" color="faint" numberOfLines={1} style={styles.project}>
          {projectName}
        </AppText>
        {isNew && (
          <View style={styles.newMark}>
            <Icon name="ellipse" size={7} color="blue" />
            <AppText variant="metaStrong" color="blue">
              New
            </AppText>
          </View>
        )}
        {isNarrow && <UnreadChatBadge itemId={item.id} style={styles.headingBadge} />}
        {isPinned && !hasPinButton && (
          <Icon name="bookmark" size={15} color="brand" label="Pinned" />
        )}
        {isSelectable && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'brand' : 'faint'}
            style={styles.checkbox}
          />
        )}
      </View>
      <AppText variant="cardTitle" numberOfLines={2}>
        {title}
      </AppText>
      <View style={styles.facts}>
        <StateBadge item={item} />
        <PriorityLabel priority={item.priority} />
        <IconLabel
          icon="calendar-clear-outline"
          label={formatDueText(item, today)}
          color={isOverdue(item, today) ? 'red' : 'faint'}
        />
        {!isNarrow && <UnreadChatBadge itemId={item.id} style={styles.unreadChat} />}
      </View>
      {footer}
    </Card>
  );
});

const useStyles = createThemedStyles(({ spacing, tones }) => ({
  card: { gap: spacing.xs },
  selected: { borderColor: tones.brand.text, backgroundColor: tones.brand.tint },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  besidePinButton: { paddingRight: 28 },
  project: { flex: 1 },
  newMark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Taller than the heading's line, and must not make the card grow when a selection starts.
  checkbox: { marginVertical: -2 },
  headingBadge: { marginVertical: -3 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  unreadChat: { marginLeft: 'auto' },
}));
