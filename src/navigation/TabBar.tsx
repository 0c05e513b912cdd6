import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  CountBadge,
  Icon,
  Touchable,
  useIsNarrowLayout,
  type IconName,
} from '../components/ui';
import { useAppSelector } from '../hooks/useStore';
import type { RootState } from '../store/rootReducer';
import { selectUnreadNotificationCount } from '../store/selectors/notifications';
import { selectUnreadConversationCount } from '../store/selectors/unreadChat';
import { createThemedStyles } from '../theme';
import type { TabRoutes } from './routes';

interface TabAppearance {
  icon: IconName;
  activeIcon: IconName;
  selectUnreadCount?(state: RootState): number;
}

const TABS: Record<keyof TabRoutes, TabAppearance> = {
  Inbox: { icon: 'file-tray-outline', activeIcon: 'file-tray' },
  Chats: {
    icon: 'chatbubbles-outline',
    activeIcon: 'chatbubbles',
    selectUnreadCount: selectUnreadConversationCount,
  },
  Notifications: {
    icon: 'notifications-outline',
    activeIcon: 'notifications',
    selectUnreadCount: selectUnreadNotificationCount,
  },
  Dashboards: { icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
  More: { icon: 'grid-outline', activeIcon: 'grid' },
};

const TAB_NAMES = Object.keys(TABS) as (keyof TabRoutes)[];

interface TabButtonProps {
  name: keyof TabRoutes;
  isActive: boolean;
  onPress(): void;
}

function TabButton({ name, isActive, onPress }: TabButtonProps) {
  const styles = useStyles();
  const { icon, activeIcon, selectUnreadCount } = TABS[name];
  const unreadCount = useAppSelector(state => selectUnreadCount?.(state) ?? 0);
  const isNarrow = useIsNarrowLayout();
  const color = isActive ? 'brand' : 'faint';

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={unreadCount > 0 ? `${name}, ${unreadCount} unread` : name}
      style={[styles.tab, !isNarrow && styles.equalWidth]}
      onPress={onPress}
    >
      <View>
        <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <CountBadge count={unreadCount} tone="red" />
          </View>
        )}
      </View>
      <AppText variant="tiny" color={color} numberOfLines={1} allowFontScaling={false}>
        {name}
      </AppText>
    </Touchable>
  );
}

interface TabButtonsProps {
  activeName: string | undefined;
  onSelect(name: keyof TabRoutes): void;
}

/** In a narrow layout each tab is sized to its label, so that all five labels fit at 320 px. */
export function TabButtons({ activeName, onSelect }: TabButtonsProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {TAB_NAMES.map(name => (
          <TabButton
            key={name}
            name={name}
            isActive={name === activeName}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const selectTab = (name: keyof TabRoutes) => {
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  };
  return <TabButtons activeName={state.routeNames[state.index]} onSelect={selectTab} />;
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.maxContentWidth },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  equalWidth: { flexBasis: 0 },
  badge: { position: 'absolute', top: -spacing.xs, left: 14, width: 40, alignItems: 'flex-start' },
}));
