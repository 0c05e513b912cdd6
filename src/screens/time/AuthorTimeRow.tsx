import { memo } from 'react';
import { formatDayHeading } from '../../../domain/timeText';
import { AppText, Avatar } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors/device';
import { selectUserName } from '../../store/selectors/directory';
import { selectUserId } from '../../store/selectors/session';
import { TimeEntryRow, type TimeEntryRowProps } from './TimeEntryRow';

/** An entry in an item's Time tab, titled by its author and day. */
export const AuthorTimeRow = memo(function AuthorTimeRowView(
  props: Pick<TimeEntryRowProps, 'row' | 'onRequestSheet'>,
) {
  const { userId, date } = props.row;
  const today = useAppSelector(selectToday);
  const authorName = useAppSelector(state => selectUserName(state, userId));
  const isOwn = useAppSelector(selectUserId) === userId;
  return (
    <TimeEntryRow
      {...props}
      leading={<Avatar id={userId} name={authorName} size="small" />}
      title={
        <>
          {isOwn ? 'You' : authorName}
          <AppText variant="caption" color="faint">
            {` · ${formatDayHeading(date, today)}`}
          </AppText>
        </>
      }
    />
  );
});
