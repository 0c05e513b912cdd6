import { EmptyState } from '../../components/ui';

interface NoItemsProps {
  isFiltered: boolean;
  onClearFilters(): void;
  onCreateItem?(): void;
}

export function NoItems({ isFiltered, onClearFilters, onCreateItem }: NoItemsProps) {
  return isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title="No items match"
      action={{ label: 'Clear filters', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="file-tray-outline"
      title="No items yet"
      message={
        onCreateItem
          ? 'Add the first one, for you or a colleague.'
          : 'Items that a project lead adds appear here.'
      }
      action={onCreateItem && { label: 'Create item', onPress: onCreateItem }}
    />
  );
}
