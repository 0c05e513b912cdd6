import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { isAdmin } from '../../../domain/rights';
import { IconCircle, ListGroup, ListRow, type IconName } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import type { RootState } from '../../store/rootReducer';

function selectHasInvited({ directory }: RootState): boolean {
  return (
    Object.keys(directory.users).length > 1 || Boolean(directory.sentInvitations?.records.length)
  );
}

interface SetupStepProps {
  icon: IconName;
  title: string;
  hint: string;
  isDone?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

function SetupStep({ icon, hint, isDone, onPress, ...rowProps }: SetupStepProps) {
  return (
    <ListRow
      {...rowProps}
      subtitle={isDone ? 'Done' : hint}
      leading={
        <IconCircle icon={isDone ? 'checkmark' : icon} tone={isDone ? 'brand' : 'blue'} size={32} />
      }
      onPress={isDone ? undefined : onPress}
    />
  );
}

/** The first steps of a lead or an admin, shown until one of their projects has an item. */
export function SetupSteps({ projectIds }: { projectIds: string[] }) {
  const navigation = useNavigation();
  const canInvite = isAdmin(useProfile());
  const hasInvited = useAppSelector(selectHasInvited);
  useWatch(canInvite ? { name: 'members' } : null);
  useWatch(canInvite ? { name: 'sentInvitations' } : null);
  const hasProject = projectIds.length > 0;
  const inviteParams = projectIds.length === 1 ? { projectIds } : undefined;

  return (
    <View style={styles.steps}>
      <ListGroup>
        <SetupStep
          icon="folder-outline"
          title="Create a project"
          hint="It holds a team’s items"
          isDone={hasProject}
          onPress={() => navigation.navigate('ProjectForm', {})}
        />
        {canInvite && (
          <SetupStep
            icon="person-add-outline"
            title="Invite people"
            hint="One address or a whole list"
            isDone={hasInvited}
            onPress={() => navigation.navigate('Invite', inviteParams)}
          />
        )}
        <SetupStep
          icon="checkbox-outline"
          title="Add the first item"
          hint={hasProject ? 'For you or a colleague' : 'Needs a project'}
          isDisabled={!hasProject}
          onPress={() => navigation.navigate('ItemForm', {})}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { width: '100%', maxWidth: 360 },
});
