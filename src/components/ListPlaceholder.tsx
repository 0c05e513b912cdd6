import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/selectors/device';
import { createThemedStyles } from '../theme';
import { AppText, Skeleton, SkeletonGroup } from './ui';

/** Stands in for a list that is not cached. `listName` is lowercase, such as "comments". */
export function ListPlaceholder({ listName }: { listName: string }) {
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? (
    <SkeletonGroup label={`Loading ${listName}`} style={styles.lines}>
      <Skeleton width="80%" />
      <Skeleton width="55%" />
    </SkeletonGroup>
  ) : (
    <AppText variant="small" color="faint">
      The {listName} will load when you are back online.
    </AppText>
  );
}

const useStyles = createThemedStyles(() => ({ lines: { gap: 10, paddingVertical: 2 } }));
