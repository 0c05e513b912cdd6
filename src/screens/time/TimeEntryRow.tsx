import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatHours } from '../../../domain/hours';
import { getEntryLockError } from '../../../domain/timeEntries';
import { IconLabel } from '../../components/IconLabel';
import type { ItemSheetRequest } from '../../components/itemSheets/ItemSheets';
import { AppText, Icon, Touchable, useIsStackedLayout } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import { selectIsOnline, selectToday, selectWeekStart } from '../../store/selectors/device';
import { selectItemActionBlocker } from '../../store/selectors/itemRights';
import { selectUserId } from '../../store/selectors/session';
import { isRefusedRow, type TimeRow } from '../../store/selectors/timeEntries';
import { createThemedStyles } from '../../theme';
import { FailedTimeWrite } from './FailedTimeWrite';

export interface TimeEntryRowProps {
  row: TimeRow;
  /** Text, or text runs. */
  title: ReactNode;
  leading?: ReactNode;
  onRequestSheet(request: ItemSheetRequest): void;
}

function selectIsEditable(state: RootState, row: TimeRow): boolean {
  return (
    row.userId === selectUserId(state) &&
    row.outboxEntry?.status !== 'refused' &&
    getEntryLockError(row.date, selectToday(state), selectWeekStart(state)) === null &&
    selectItemActionBlocker(state, row.itemId, 'logTime') === null
  );
}

/** A time entry with its delivery status. Pressing an editable one opens it in the time sheet. */
export function TimeEntryRow({ row, title, leading, onRequestSheet }: TimeEntryRowProps) {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const isOnline = useAppSelector(selectIsOnline);
  const isEditable = useAppSelector(state => selectIsEditable(state, row));
  const { outboxEntry } = row;
  const hasFailed =
    outboxEntry?.status === 'refused' || (outboxEntry?.status === 'postponed' && isOnline);

  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="smallMedium" numberOfLines={isStacked ? 3 : 2} style={styles.title}>
            {title}
          </AppText>
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={1.4}
            style={isRefusedRow(row) && styles.uncounted}
          >
            {formatHours(row.hours)}
          </AppText>
        </View>
        {!!row.note && (
          <AppText variant="caption" color="secondary">
            {row.note}
          </AppText>
        )}
        {outboxEntry && !hasFailed && (
          <IconLabel icon="time-outline" label="Waiting to send" color="faint" />
        )}
      </View>
      <View style={styles.editMark}>
        {isEditable && <Icon name="create-outline" size={16} color="faint" />}
      </View>
    </>
  );

  return (
    <View>
      {isEditable ? (
        <Touchable
          feedback="highlight"
          accessibilityHint="Edit or delete this entry"
          onPress={() => onRequestSheet({ kind: 'editTime', timeEntryId: row.id })}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      {hasFailed && <FailedTimeWrite entry={outboxEntry} onRequestSheet={onRequestSheet} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  title: { flex: 1 },
  uncounted: { color: colors.faint, textDecorationLine: 'line-through' },
  // Reserved in every row, so that the hours line up.
  editMark: { width: 16, paddingTop: 2 },
}));
