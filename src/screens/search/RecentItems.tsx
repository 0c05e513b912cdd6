import { ScrollView } from 'react-native';
import { LIMITS } from '../../../domain/limits';
import { EmptyState, SectionHeader } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectRecentItems } from '../../store/selectors/search';
import { createThemedStyles } from '../../theme';
import { SearchResultCard } from './SearchResultCard';

/** Shown until there is enough text to search for. */
export function RecentItems() {
  const styles = useStyles();
  const items = useAppSelector(selectRecentItems);
  if (items.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Search all your projects"
        message={`Type at least ${LIMITS.searchQueryMinLength} characters of an item’s key, title or description.`}
      />
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <SectionHeader title="Recently opened" />
      {items.map(item => (
        <SearchResultCard key={item.id} item={item} />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
