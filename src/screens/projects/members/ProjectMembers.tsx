import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { filterMembers } from '../../../../domain/memberSearch';
import type { Project, User } from '../../../../domain/models';
import { canManageProject } from '../../../../domain/rights';
import { ConnectionStrip } from '../../../components/ConnectionStrip';
import { RoleBadge } from '../../../components/RoleBadge';
import { RowList } from '../../../components/RowList';
import {
  Avatar,
  Badge,
  CardListSkeleton,
  EmptyState,
  IconButton,
  ListRow,
  OfflineState,
  Screen,
  SearchField,
  StackHeader,
} from '../../../components/ui';
import { useProfile } from '../../../hooks/useProfile';
import { useSheet } from '../../../hooks/useSheet';
import { useAppSelector } from '../../../hooks/useStore';
import { useWatch } from '../../../hooks/useWatch';
import { selectIsOnline } from '../../../store/selectors/device';
import { selectProjectMembers } from '../../../store/selectors/directory';
import { createThemedStyles } from '../../../theme';
import { AddMembersSheet } from './AddMembersSheet';
import { MemberMenu } from './MemberMenu';

export function ProjectMembers({ project }: { project: Project }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const profile = useProfile();
  const canManage = canManageProject(profile, project) && !project.archived;
  useWatch({ name: 'projectUsers', projectId: project.id });
  useWatch(canManage ? { name: 'members' } : null);
  const members = useAppSelector(state => selectProjectMembers(state, project.id));
  const isOnline = useAppSelector(selectIsOnline);
  const [searchText, setSearchText] = useState('');
  const [menuMember, setMenuMember] = useState<User | null>(null);
  const addSheet = useSheet<Project>();

  const isLead = useCallback((user: User) => project.leadIds.includes(user.id), [project.leadIds]);
  const matches = partition(filterMembers(members, searchText), isLead).flat();

  const renderMember = useCallback(
    ({ item: user }: { item: User }) => (
      <ListRow
        leading={<Avatar id={user.id} name={user.displayName} />}
        title={user.id === profile.id ? `${user.displayName} (you)` : user.displayName}
        subtitle={user.email}
        isSubtitleSingleLine
        trailing={
          user.active ? (
            isLead(user) && <RoleBadge role="lead" />
          ) : (
            <Badge label="Deactivated" tone="red" />
          )
        }
        hasChevron={false}
        style={styles.row}
        onPress={canManage ? () => setMenuMember(user) : undefined}
      />
    ),
    [canManage, isLead, profile.id, styles],
  );

  const unloadedPlaceholder = isOnline ? (
    <CardListSkeleton hasAvatar label="Loading members" />
  ) : (
    <OfflineState message="The members load when you are back online." />
  );
  const placeholder =
    members.length === 0 && project.memberIds.length > 0 ? (
      unloadedPlaceholder
    ) : (
      <EmptyState
        icon="people-outline"
        tone="neutral"
        title={members.length === 0 ? 'No members yet' : 'Nobody matches'}
      />
    );

  return (
    <Screen
      header={
        <>
          <StackHeader
            title="Members"
            subtitle={project.name}
            onBack={navigation.goBack}
            trailing={
              canManage && (
                <IconButton
                  variant="plain"
                  icon="person-add-outline"
                  label="Add members"
                  onPress={() => addSheet.openSheet(project)}
                />
              )
            }
          />
          <ConnectionStrip />
        </>
      }
    >
      <SearchField
        label="Search members"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      {matches.length === 0 ? (
        placeholder
      ) : (
        <RowList key={searchText} rows={matches} renderRow={renderMember} />
      )}
      {addSheet.subject && <AddMembersSheet project={addSheet.subject} {...addSheet.controls} />}
      <MemberMenu project={project} member={menuMember} onClose={() => setMenuMember(null)} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
  row: { paddingVertical: spacing.md },
}));
