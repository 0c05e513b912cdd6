import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '../../../../domain/rights';
import { EmptyState } from '../../../components/ui';
import { useProfile } from '../../../hooks/useProfile';

interface NoCandidatesProps {
  projectId: string;
  onCloseSheet(): void;
}

export function NoCandidates({ projectId, onCloseSheet }: NoCandidatesProps) {
  const navigation = useNavigation();
  const canInvite = isAdmin(useProfile());

  const openInviteScreen = () => {
    onCloseSheet();
    navigation.navigate('Invite', { projectIds: [projectId] });
  };

  return (
    <EmptyState
      icon="people-outline"
      title="Everyone is already in this project"
      message={canInvite ? 'New people join by invitation.' : 'Ask an admin to invite more people.'}
      action={canInvite ? { label: 'Invite people', onPress: openInviteScreen } : undefined}
    />
  );
}
