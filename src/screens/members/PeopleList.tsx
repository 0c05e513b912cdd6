import { useMemo, useState } from 'react';
import { ROLE_LABELS } from '../../../domain/labels';
import { filterMembers } from '../../../domain/memberSearch';
import type { User } from '../../../domain/models';
import { isAdmin } from '../../../domain/rights';
import { RoleBadge } from '../../components/RoleBadge';
import {
  Avatar,
  Badge,
  CardListSkeleton,
  Chip,
  ChipRow,
  EmptyState,
  ListRow,
  Notice,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectUsers } from '../../store/selectors/directory';
import { selectMemberListStatus } from '../../store/selectors/organization';
import { selectUserId } from '../../store/selectors/session';
import { createThemedStyles } from '../../theme';
import { getMemberActions } from './memberActions';
import { OperationMenu } from './OperationMenu';
import { RowList } from './RowList';

interface PeopleFilter {
  label: string;
  matches(user: User): boolean;
}

const EVERYONE: PeopleFilter = { label: 'All', matches: () => true };
const FILTERS: PeopleFilter[] = [
  EVERYONE,
  { label: 'Admins', matches: isAdmin },
  { label: 'Leads', matches: user => user.role === 'lead' },
  { label: 'Deactivated', matches: user => !user.active },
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
  const [filter, setFilter] = useState(EVERYONE);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const matches = useMemo(
    () => filterMembers(users.filter(filter.matches), searchText),
    [users, filter, searchText],
  );

  const selectedUser = users.find(user => user.id === selectedId);
  const menu = selectedUser && {
    title: selectedUser.displayName,
    subtitle: `${ROLE_LABELS[selectedUser.role]} · ${selectedUser.email}`,
    actions: getMemberActions(selectedUser, ownId, users),
  };
  const showEveryone = () => {
    setFilter(EVERYONE);
    onClearSearch();
  };

  return (
    <>
      <ChipRow label="Show">
        {FILTERS.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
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
          key={`${filter.label}:${searchText}`}
          rows={matches}
          renderRow={({ item: { id, displayName, email, role, active } }) => (
            <ListRow
              leading={<Avatar id={id} name={displayName} />}
              title={id === ownId ? `${displayName} (you)` : displayName}
              subtitle={email}
              trailing={
                active ? <RoleBadge role={role} /> : <Badge label="Deactivated" tone="red" />
              }
              hasChevron={false}
              style={styles.row}
              onPress={() => setSelectedId(id)}
            />
          )}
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
