import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { createNotificationEvent, getEventDestination } from '../../../domain/alerts/alertEvents';
import type { ItemNotification } from '../../../domain/models';
import { AppList } from '../../components/AppList';
import { VIEWPORT_DRAW_BATCH } from '../../components/listProps';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Button, Screen, SectionHeader } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOnline, selectToday } from '../../store/selectors/device';
import {
  selectIsLoadingOlderNotifications,
  selectNotifications,
  selectPagedNotifications,
} from '../../store/selectors/notifications';
import { moreNotificationsRequested } from '../../store/slices/notifications';
import { createThemedStyles } from '../../theme';
import { setNotificationsRead } from '../../usecases/setNotificationsRead';
import { NoNotifications } from './NoNotifications';
import { NotificationMenu } from './NotificationMenu';
import { NotificationRow } from './NotificationRow';
import {
  buildNotificationRows,
  formatNotificationTime,
  type NotificationFilter,
  type NotificationListRow,
} from './notificationRows';
import { NotificationsHeader } from './NotificationsHeader';

/** A new notification comes into view near the top, and moves nothing further down. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 80 };

const CLOCK_INTERVAL_MS = 30_000;

const getRowId = (row: NotificationListRow) => row.id;
const getRowType = (row: NotificationListRow) => row.type;

export function NotificationsScreen() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const today = useAppSelector(selectToday);
  const [filter, setFilter] = useState<NotificationFilter>('all');
  const [menuNotification, setMenuNotification] = useState<ItemNotification | null>(null);
  const listRef = useRef<FlashListRef<NotificationListRow>>(null);
  useScrollToTop(listRef);

  // Every unread notification is loaded already, so that filter has no older pages.
  const canLoadOlder = useAppSelector(
    state => filter !== 'unread' && state.notifications.hasMore === true && selectIsOnline(state),
  );
  const isLoadingOlder = useAppSelector(selectIsLoadingOlderNotifications);
  // The end of a filtered list is always near, so paging there by scrolling would load every page.
  const isPagedByScrolling = canLoadOlder && filter === 'all';
  const notifications = useAppSelector(
    isPagedByScrolling ? selectPagedNotifications : selectNotifications,
  );
  const canAskPermission = useAppSelector(state => state.trayPermission.current === 'undetermined');
  const rows = useMemo(
    () => buildNotificationRows(notifications, filter, today),
    [notifications, filter, today],
  );

  const openNotification = useCallback(
    (notification: ItemNotification) => {
      const { screen, ...params } = getEventDestination(createNotificationEvent(notification));
      navigation.navigate(screen, params);
      if (!notification.read) {
        dispatch(setNotificationsRead([notification.id], true));
      }
    },
    [dispatch, navigation],
  );
  const renderRow = useCallback<ListRenderItem<NotificationListRow>>(
    ({ item: row }) =>
      row.type === 'day' ? (
        <SectionHeader title={row.title} style={styles.day} />
      ) : (
        <NotificationRow
          notification={row.notification}
          timeText={formatNotificationTime(row.notification.at, now)}
          onPress={openNotification}
          onLongPress={setMenuNotification}
        />
      ),
    [now, openNotification, styles],
  );

  const loadOlderAction = canLoadOlder
    ? { label: 'Look further back', onPress: () => dispatch(moreNotificationsRequested()) }
    : undefined;

  return (
    <Screen
      hasBottomBar
      header={<NotificationsHeader filter={filter} onChangeFilter={setFilter} />}
    >
      {rows.length > 0 ? (
        <AppList
          key={filter}
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          overrideProps={VIEWPORT_DRAW_BATCH}
          keyExtractor={getRowId}
          getItemType={getRowType}
          ListHeaderComponent={canAskPermission ? <PermissionNotice style={styles.notice} /> : null}
          ListFooterComponent={
            loadOlderAction && (
              <Button {...loadOlderAction} variant="text" isBusy={isLoadingOlder} />
            )
          }
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onEndReached={isPagedByScrolling ? loadOlderAction?.onPress : undefined}
          onEndReachedThreshold={2}
          contentContainerStyle={styles.list}
        />
      ) : (
        <>
          {canAskPermission && <PermissionNotice style={styles.notice} />}
          <NoNotifications
            filter={filter}
            loadOlderAction={loadOlderAction}
            onShowAll={() => setFilter('all')}
          />
        </>
      )}
      <NotificationMenu notification={menuNotification} onClose={() => setMenuNotification(null)} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { paddingBottom: spacing.sm },
  day: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
}));
