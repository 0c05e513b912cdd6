import { useState } from 'react';
import type { Invitation } from '../../../domain/models';
import { InvitationCard } from '../../components/InvitationCard';
import { OperationDialog, type OperationPrompt } from '../../components/OperationDialog';
import { Button } from '../../components/ui';
import { useOpenInvitations } from '../../hooks/useOpenInvitations';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import { selectIsOnlyMember, selectOrganizationName } from '../../store/selectors/organization';

function createJoinPrompt({ id, orgName }: Invitation, ownOrgName: string): OperationPrompt {
  return {
    operation: { name: 'acceptInvitation', input: { invitationId: id } },
    title: `Join ${orgName}?`,
    message: `You can be in one organization only. ${ownOrgName} has no projects and no other members, and will be deleted.`,
    confirmLabel: 'Join',
    successMessage: `You joined ${orgName}`,
  };
}

/** Offers invitations to the only member of an organization without projects. */
export function ReceivedInvitations() {
  const invitations = useOpenInvitations() ?? [];
  useWatch(invitations.length > 0 ? { name: 'members' } : null);
  const isOnlyMember = useAppSelector(state => invitations.length > 0 && selectIsOnlyMember(state));
  const ownOrgName = useAppSelector(selectOrganizationName) ?? 'Your organization';
  const [prompt, setPrompt] = useState<OperationPrompt | null>(null);

  return (
    <>
      {isOnlyMember &&
        invitations.map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation}>
            <Button
              label={`Join ${invitation.orgName}`}
              onPress={() => setPrompt(createJoinPrompt(invitation, ownOrgName))}
            />
          </InvitationCard>
        ))}
      <OperationDialog prompt={prompt} onClose={() => setPrompt(null)} />
    </>
  );
}
