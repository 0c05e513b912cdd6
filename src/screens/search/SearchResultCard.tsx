import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';
import type { WorkItem } from '../../../domain/models';
import { createSnippet, type SearchQuery } from '../../../domain/search';
import { ItemCard } from '../../components/ItemCard';
import { AppText, IconButton } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsPinned } from '../../store/selectors/pins';
import { itemFound } from '../../store/slices/items';
import { createThemedStyles } from '../../theme';
import { setPinned } from '../../usecases/setPinned';
import { HighlightedText } from './HighlightedText';

interface SearchResultCardProps {
  item: WorkItem;
  /** Highlights its matches, and adds an excerpt of a matching description. */
  query?: SearchQuery;
}

export const SearchResultCard = memo(function SearchResultCardView({
  item,
  query,
}: SearchResultCardProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPinned = useAppSelector(state => selectIsPinned(state, item.id));
  const snippet = query && createSnippet(item.description, query);

  const openItem = () => {
    Keyboard.dismiss();
    dispatch(itemFound(item));
    navigation.navigate('Item', { itemId: item.id });
  };

  return (
    <View style={styles.row}>
      <ItemCard
        item={item}
        onPress={openItem}
        hasPinButton
        itemKey={query && <HighlightedText text={item.key} query={query} />}
        title={query && <HighlightedText text={item.title} query={query} />}
        footer={
          !!snippet && (
            <AppText variant="caption" color="secondary" numberOfLines={2} style={styles.snippet}>
              <HighlightedText text={snippet} query={query} />
            </AppText>
          )
        }
      />
      <IconButton
        variant="plain"
        icon={isPinned ? 'bookmark' : 'bookmark-outline'}
        color={isPinned ? 'brand' : 'faint'}
        label={`${isPinned ? 'Unpin' : 'Pin'} ${item.key}`}
        onPress={() => dispatch(setPinned(item, !isPinned))}
        style={styles.pinButton}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.xs },
  snippet: { marginTop: spacing.xs },
  pinButton: { position: 'absolute', top: spacing.xs, right: 0 },
}));
