import type { Invitation } from '../../../domain/models';
import { FailureNotice } from '../../components/FailureNotice';
import { InvitationCard } from '../../components/InvitationCard';
import { Button } from '../../components/ui';
import { useOperation } from '../../hooks/useOperation';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';

export function JoinCard({ invitation }: { invitation: Invitation }) {
  const isOnline = useAppSelector(selectIsOnline);
  const { submitOperation, isBusy, failure } = useOperation('acceptInvitation');
  const acceptInvitation = () => submitOperation({ invitationId: invitation.id });

  return (
    <InvitationCard invitation={invitation}>
      {isOnline && <FailureNotice failure={failure} onRetry={acceptInvitation} />}
      <Button
        label={`Join ${invitation.orgName}`}
        isBusy={isBusy}
        isDisabled={!isOnline}
        onPress={acceptInvitation}
      />
    </InvitationCard>
  );
}
