import { noop } from 'es-toolkit';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import type { ItemNotification } from '../../../domain/models';
import { AppText, Icon } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useStore';
import { createThemedStyles } from '../../theme';
import { setNotificationsRead } from '../../usecases/setNotificationsRead';
import { NotificationCard } from './NotificationCard';
import { getReadToggle } from './readToggle';

/** The row opens and closes in one gesture, which takes too long at the default speed. */
const FAST_SPRING = { speed: 40 };

interface NotificationRowProps {
  notification: ItemNotification;
  timeText: string;
  onPress(notification: ItemNotification): void;
  onLongPress(notification: ItemNotification): void;
}

/** A card whose read state flips on a swipe to the right. */
export const NotificationRow = memo(function NotificationRowView({
  notification,
  timeText,
  onPress,
  onLongPress,
}: NotificationRowProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  // Captured when the drag starts, because the list can recycle the row before it settles.
  const [swiped, setSwiped] = useState<ItemNotification | null>(null);
  const { label, icon } = getReadToggle((swiped ?? notification).read);

  const toggleRead = ({ id, read }: ItemNotification) =>
    dispatch(setNotificationsRead([id], !read));
  const renderTile = () => (
    <View style={styles.tileArea}>
      {swiped && (
        <View style={styles.tile}>
          <Icon name={icon} color="brand" />
          <AppText variant="metaStrong" color="brand" align="center">
            {label}
          </AppText>
        </View>
      )}
    </View>
  );

  return (
    <Swipeable
      overshootFriction={6}
      animationOptions={FAST_SPRING}
      renderLeftActions={renderTile}
      onSwipeableOpenStartDrag={() => setSwiped(notification)}
      onSwipeableWillOpen={() => toggleRead(swiped ?? notification)}
      onSwipeableOpen={(_side, swipeable) => swipeable.close()}
      onSwipeableClose={() => setSwiped(null)}
      childrenContainerStyle={styles.row}
    >
      <NotificationCard
        notification={notification}
        timeText={timeText}
        onPress={swiped ? noop : () => onPress(notification)}
        onLongPress={swiped ? noop : () => onLongPress(notification)}
        accessibilityActions={[
          { name: 'toggleRead', label },
          { name: 'longpress', label: 'More actions' },
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          actionName === 'toggleRead' ? toggleRead(notification) : onLongPress(notification)
        }
      />
    </Swipeable>
  );
});

const ROW_GAP = 10;

const useStyles = createThemedStyles(({ radii, spacing, tones }) => ({
  row: { paddingHorizontal: spacing.lg, paddingBottom: ROW_GAP },
  tileArea: { left: spacing.lg, width: 112, paddingRight: spacing.sm, paddingBottom: ROW_GAP },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: tones.brand.tint,
  },
}));
