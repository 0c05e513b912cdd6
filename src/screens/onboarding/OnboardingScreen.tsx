import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFirstName } from '../../../domain/people';
import { DeleteAccountDialog } from '../../components/DeleteAccountDialog';
import { HeroScreen } from '../../components/HeroScreen';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Button, Notice } from '../../components/ui';
import { useOpenInvitations } from '../../hooks/useOpenInvitations';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { sessionEnded } from '../../store/slices/session';
import { LaunchScreen } from '../launch/LaunchScreen';
import { CreateOrganizationForm } from './CreateOrganizationForm';
import { JoinCard } from './JoinCard';

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const { displayName, email } = useProfile();
  const invitations = useOpenInvitations();
  const isOnline = useAppSelector(selectIsOnline);
  /** Keeps the form, and its text, on screen when an invitation arrives. */
  const [isCreating, setIsCreating] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  if (invitations === null && isOnline && !isCreating) {
    return <LaunchScreen />;
  }
  const isInvited = Boolean(invitations?.length);
  const nextStep = isInvited
    ? 'Join your team to see the work assigned to you.'
    : 'An organization holds your team’s projects. You will be its admin.';

  return (
    <HeroScreen
      icon={isInvited ? 'mail-open-outline' : 'business-outline'}
      title={isInvited ? 'You are invited' : 'Create your organization'}
      subtitle={`Welcome, ${getFirstName(displayName)}. ${nextStep}`}
    >
      <OfflineNotice message="Joining or creating an organization needs a connection." />
      {invitations?.map(invitation => (
        <JoinCard key={invitation.id} invitation={invitation} />
      ))}
      {isInvited && !isCreating ? (
        <Button
          variant="text"
          label="Create a new organization instead"
          onPress={() => setIsCreating(true)}
        />
      ) : (
        <CreateOrganizationForm onEdit={() => setIsCreating(true)} />
      )}
      {!isInvited && (
        <Notice
          icon="people"
          title="Is your team already on Intray?"
          message={`Ask its admin to invite ${email}. The invitation appears here as soon as it is sent.`}
        />
      )}
      <View style={styles.accountActions}>
        <Button
          variant="text"
          tone="neutral"
          label="Sign out"
          onPress={() => dispatch(sessionEnded(null))}
        />
        <Button
          variant="text"
          tone="neutral"
          label="Delete account"
          onPress={() => setIsDeleting(true)}
        />
      </View>
      <DeleteAccountDialog isVisible={isDeleting} onClose={() => setIsDeleting(false)} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  accountActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
