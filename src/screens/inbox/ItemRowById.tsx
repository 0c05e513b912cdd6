import { View } from 'react-native';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Skeleton, SkeletonGroup } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { selectItem } from '../../store/selectors/items';
import { createThemedStyles, useAppTheme } from '../../theme';
import { ItemRow } from './ItemRow';

const CARD_HEIGHT = 96;

/** The row of a pinned or shared item, which is fetched after its pin or share has arrived. */
export function ItemRowById({ itemId }: { itemId: string }) {
  const styles = useStyles();
  const { radii } = useAppTheme();
  const item = useAppSelector(state => selectItem(state, itemId));
  const isOnline = useAppSelector(selectIsOnline);

  if (item) {
    return <ItemRow item={item} />;
  }
  return (
    <View style={styles.placeholder}>
      {isOnline ? (
        <SkeletonGroup label="Loading item">
          <Skeleton height={CARD_HEIGHT} radius={radii.card} />
        </SkeletonGroup>
      ) : (
        <OfflineNotice message="This item loads when you are back online." />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  placeholder: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
