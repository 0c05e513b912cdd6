import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { PAGE_SIZE } from '../../../domain/page';
import { formatNumber } from '../../../domain/text';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { Button, Screen, SearchField, SegmentedControl, StackHeader } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import { selectUsers } from '../../store/selectors/directory';
import { selectMemberListStatus, selectOrganizationName } from '../../store/selectors/organization';
import { createThemedStyles } from '../../theme';
import { AdminGate } from './AdminGate';
import { InvitationList } from './InvitationList';
import { PeopleList } from './PeopleList';

type Segment = 'people' | 'invitations';

function appendCount(label: string, count: number): string {
  return count === 0 ? label : `${label} · ${formatNumber(count)}`;
}

function MemberDirectory() {
  const styles = useStyles();
  const navigation = useNavigation();
  const [invitationPageSize, setInvitationPageSize] = useState(PAGE_SIZE);
  useWatch({ name: 'sentInvitations', pageSize: invitationPageSize });
  const organizationName = useAppSelector(selectOrganizationName);
  const status = useAppSelector(selectMemberListStatus);
  const userCount = useAppSelector(state =>
    status === 'complete' ? selectUsers(state).length : 0,
  );
  const invitationCount = useAppSelector(({ directory: { sentInvitations } }) =>
    sentInvitations?.hasMore === false ? sentInvitations.records.length : 0,
  );
  const [segment, setSegment] = useState<Segment>('people');
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  const header = (
    <>
      <StackHeader
        title="Members"
        subtitle={organizationName}
        trailing={
          <Button
            variant="text"
            icon="person-add-outline"
            label="Invite"
            onPress={() => navigation.navigate('Invite')}
          />
        }
        onBack={navigation.goBack}
      />
      <ConnectionStrip />
    </>
  );
  return (
    <Screen header={header}>
      <View style={styles.controls}>
        <SegmentedControl<Segment>
          label="Members"
          options={[
            { value: 'people', label: appendCount('People', userCount) },
            { value: 'invitations', label: appendCount('Invitations', invitationCount) },
          ]}
          value={segment}
          onChange={setSegment}
        />
        <SearchField
          label={segment === 'people' ? 'Search by name or e-mail' : 'Search by e-mail'}
          value={searchText}
          isBusy={status === 'loading'}
          onChangeText={setSearchText}
        />
      </View>
      {segment === 'people' ? (
        <PeopleList searchText={deferredSearchText} onClearSearch={() => setSearchText('')} />
      ) : (
        <InvitationList searchText={deferredSearchText} onChangePageSize={setInvitationPageSize} />
      )}
    </Screen>
  );
}

export function MembersScreen() {
  return (
    <AdminGate>
      <MemberDirectory />
    </AdminGate>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
}));
