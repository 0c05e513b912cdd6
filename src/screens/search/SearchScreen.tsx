import { startTransition, useState } from 'react';
import { searchQueryField } from '../../../domain/fields';
import { LIMITS } from '../../../domain/limits';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { EmptyState, Screen, SearchField, StackHeader } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import type { StackScreenProps } from '../../navigation/routes';
import { selectIsOnline } from '../../store/selectors/device';
import { RecentItems } from './RecentItems';
import { SearchResultList } from './SearchResultList';
import { useItemSearch } from './useItemSearch';

export function SearchScreen({ navigation }: StackScreenProps<'Search'>) {
  const isOnline = useAppSelector(selectIsOnline);
  const [text, setText] = useState('');
  const { results, searchItems, loadNextPage } = useItemSearch();

  const changeText = (nextText: string) => {
    setText(nextText);
    // Ranking and drawing the results never delay the next keystroke.
    startTransition(() => searchItems(nextText));
  };

  const renderBody = () => {
    if (results) {
      return <SearchResultList results={results} onLoadNextPage={loadNextPage} />;
    }
    const lengthError =
      text.length > LIMITS.searchQueryLength && searchQueryField.safeParse(text).error?.issues[0];
    return lengthError ? (
      <EmptyState
        icon="cut-outline"
        tone="neutral"
        title="Shorten your search"
        message={lengthError.message}
      />
    ) : (
      <RecentItems />
    );
  };

  return (
    <Screen
      header={
        <>
          <StackHeader onBack={navigation.goBack}>
            <SearchField
              label="Search items"
              placeholder="Key, title or description"
              autoFocus
              value={text}
              onChangeText={changeText}
              isBusy={isOnline && results?.status === 'loading'}
            />
          </StackHeader>
          <ConnectionStrip />
        </>
      }
    >
      {renderBody()}
    </Screen>
  );
}
