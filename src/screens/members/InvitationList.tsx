import { useNavigation } from '@react-navigation/native';
import { orderBy, unionBy } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { formatInvitationExpiry, isInvitationExpired } from '../../../domain/invitations';
import { ROLE_LABELS } from '../../../domain/labels';
import type { Invitation } from '../../../domain/models';
import { PAGE_SIZE } from '../../../domain/page';
import { foldText } from '../../../domain/text';
import { ROLE_PHRASES } from '../../components/roleAppearance';
import { RowList } from '../../components/RowList';
import {
  CardListSkeleton,
  EmptyState,
  OfflineState,
  IconCircle,
  ListRow,
} from '../../components/ui';
import { useDirectorySearch } from '../../hooks/useDirectorySearch';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { createThemedStyles } from '../../theme';
import { getInvitationActions } from './invitationActions';
import { OperationMenu } from './OperationMenu';

const PENDING = { icon: 'mail-outline', tone: 'amber' } as const;
const EXPIRED = { icon: 'alert-circle-outline', tone: 'red' } as const;

const NO_INVITATIONS = {
  icon: 'mail-outline',
  title: 'No pending invitations',
  message: 'People you invite are listed here until they join.',
} as const;
const NO_MATCHES = {
  icon: 'search-outline',
  tone: 'neutral',
  title: 'No invitation matches',
} as const;

interface InvitationListProps {
  searchText: string;
  onChangePageSize(pageSize: number): void;
}

export function InvitationList({ searchText, onChangePageSize }: InvitationListProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const page = useAppSelector(state => state.directory.sentInvitations);
  const foundInvitations = useAppSelector(state => state.directory.foundInvitations);
  useDirectorySearch('invitationSearch', searchText, page?.hasMore === true);
  const isOnline = useAppSelector(selectIsOnline);
  const now = useNow();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const renderInvitation = useCallback(
    ({ item: invitation }: { item: Invitation }) => {
      const status = isInvitationExpired(invitation, now) ? EXPIRED : PENDING;
      return (
        <ListRow
          leading={<IconCircle {...status} />}
          title={invitation.email}
          subtitle={`${ROLE_LABELS[invitation.role]} · ${formatInvitationExpiry(invitation, now)}`}
          hasChevron={false}
          style={styles.row}
          onPress={() => setSelectedId(invitation.id)}
        />
      );
    },
    [now, styles],
  );

  if (page === null) {
    return isOnline ? (
      <CardListSkeleton hasAvatar label="Loading invitations" />
    ) : (
      <OfflineState message="Invitations load when you are back online." />
    );
  }
  const query = foldText(searchText).trim();
  const isSearchingServer = page.hasMore && query !== '';
  const invitations = unionBy(
    page.records,
    isSearchingServer ? foundInvitations : [],
    ({ id }) => id,
  );
  const loadNextPage = () =>
    page.hasMore && query === '' && onChangePageSize(page.records.length + PAGE_SIZE);
  const matches = invitations.filter(({ email }) => email.includes(query));
  const selected = invitations.find(invitation => invitation.id === selectedId);
  const menu = selected && {
    title: selected.email,
    subtitle: `Invited as ${ROLE_PHRASES[selected.role]} by ${selected.invitedByName}`,
    actions: getInvitationActions(selected),
  };

  return (
    <>
      {matches.length === 0 ? (
        <EmptyState
          {...(invitations.length === 0 ? NO_INVITATIONS : NO_MATCHES)}
          action={{ label: 'Invite people', onPress: () => navigation.navigate('Invite') }}
        />
      ) : (
        <RowList
          key={query}
          rows={orderBy(matches, ['sentAt', 'email'], ['desc', 'asc'])}
          onEndReached={loadNextPage}
          renderRow={renderInvitation}
        />
      )}
      <OperationMenu menu={menu} onClose={() => setSelectedId(null)} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md },
}));
