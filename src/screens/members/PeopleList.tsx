import { useCallback, useState } from 'react';
import { ROLE_LABELS } from '../../../domain/labels';
import type { MemberFilter } from '../../../domain/memberSearch';
import type { User } from '../../../domain/models';
import { RoleBadge } from '../../components/RoleBadge';
import { RowList } from '../../components/RowList';
import {
  Avatar,
  Badge,
  CardListSkeleton,
  Chip,
  ChipRow,
  EmptyState,
  ListRow,
  Notice,
  type SelectOption,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import { selectUsers } from '../../store/selectors/directory';
import { selectMemberListStatus } from '../../store/selectors/organization';
import { selectUserId } from '../../store/selectors/session';
import { createThemedStyles } from '../../theme';
import { getMemberActions } from './memberActions';
import { OperationMenu } from './OperationMenu';
import { usePeople } from './usePeople';

const FILTERS: SelectOption<MemberFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'admins', label: 'Admins' },
  { value: 'leads', label: 'Leads' },
  { value: 'deactivated', label: 'Deactivated' },
];

interface PeopleListProps {
  searchText: string;
  onClearSearch(): void;
}

export function PeopleList({ searchText, onClearSearch }: PeopleListProps) {
  const styles = useStyles();
  const ownId = useAppSelector(selectUserId);
  const users = useAppSelector(selectUsers);
  const status = useAppSelector(selectMemberListStatus);
  const [filter, setFilter] = useState<MemberFilter>('all');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { people: matches, loadNextPage } = usePeople(filter, searchText);
  // The user's own menu depends on whether there is another admin.
  useWatch(
    selectedId === ownId && status === 'paged' ? { name: 'members', filter: 'admins' } : null,
  );

  const selectedUser = users.find(user => user.id === selectedId);
  const menu = selectedUser && {
    title: selectedUser.displayName,
    subtitle: `${ROLE_LABELS[selectedUser.role]} · ${selectedUser.email}`,
    actions: getMemberActions(selectedUser, ownId, users),
  };
  const showEveryone = () => {
    setFilter('all');
    onClearSearch();
  };
  const renderPerson = useCallback(
    ({ item: { id, displayName, email, role, active } }: { item: User }) => (
      <ListRow
        leading={<Avatar id={id} name={displayName} />}
        title={id === ownId ? `${displayName} (you)` : displayName}
        subtitle={email}
        isSubtitleSingleLine
        trailing={active ? <RoleBadge role={role} /> : <Badge label="Deactivated" tone="red" />}
        hasChevron={false}
        style={styles.row}
        onPress={() => setSelectedId(id)}
      />
    ),
    [ownId, styles],
  );

  return (
    <>
      <ChipRow label="Show">
        {FILTERS.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === filter}
            onPress={() => setFilter(option.value)}
          />
        ))}
      </ChipRow>
      {status === 'incomplete' && (
        <Notice message="This list may be incomplete until you are online." style={styles.notice} />
      )}
      {matches.length === 0 && status === 'loading' && (
        <CardListSkeleton hasAvatar label="Loading members" />
      )}
      {matches.length === 0 && status !== 'loading' && (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title="Nobody matches"
          action={{ label: 'Show everyone', onPress: showEveryone }}
        />
      )}
      {matches.length > 0 && (
        <RowList
          key={`${filter}:${searchText}`}
          rows={matches}
          onEndReached={loadNextPage}
          renderRow={renderPerson}
        />
      )}
      <OperationMenu menu={menu} onClose={() => setSelectedId(null)} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  row: { paddingVertical: spacing.md },
}));
