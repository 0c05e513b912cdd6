import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDay } from '../../../domain/calendar';
import { formatHours } from '../../../domain/hours';
import type { ItemTotal } from '../../../domain/timesheet';
import { AppText, Card, Icon, IconButton, Touchable } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectItem } from '../../store/selectors/items';
import { createThemedStyles } from '../../theme';
import { TimesheetItemLabel } from './TimesheetItemLabel';

/** One line of the timesheet: an item and the user's hours on each day of the week. */
export function ItemWeekCard({ total, onLogTime }: { total: ItemTotal; onLogTime(): void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { itemId, dayTotals } = total;
  const itemKey = useAppSelector(state => selectItem(state, itemId)?.key);

  return (
    <Card style={styles.card}>
      <Touchable
        feedback="highlight"
        onPress={() => navigation.navigate('Item', { itemId, tab: 'time' })}
        style={styles.heading}
      >
        <AppText variant="smallMedium" numberOfLines={2} style={styles.title}>
          <TimesheetItemLabel itemId={itemId} />
        </AppText>
        <AppText variant="bodyStrong">{formatHours(total.hours)}</AppText>
        <Icon name="chevron-forward" size={16} color="faint" />
      </Touchable>
      <View style={styles.days}>
        {dayTotals.map(({ day, hours }) => (
          <View key={day} accessible style={styles.day}>
            <AppText variant="tiny" color="faint" maxFontSizeMultiplier={1.2}>
              {formatDay(day, 'ddd')}
            </AppText>
            <AppText
              variant="metaStrong"
              color={hours > 0 ? 'text' : 'faint'}
              maxFontSizeMultiplier={1.2}
            >
              {hours > 0 ? hours : '–'}
            </AppText>
          </View>
        ))}
        {itemKey !== undefined && (
          <IconButton
            variant="plain"
            icon="add-circle-outline"
            color="brand"
            label={`Log time on ${itemKey}`}
            onPress={onLogTime}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  title: { flex: 1 },
  days: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  day: { flex: 1, alignItems: 'center' },
}));
