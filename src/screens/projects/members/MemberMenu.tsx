import { useState } from 'react';
import type { Project, User } from '../../../../domain/models';
import { canCreateProjects } from '../../../../domain/rights';
import { NEEDS_CONNECTION_TEXT } from '../../../components/OfflineNotice';
import { OperationDialog, type OperationPrompt } from '../../../components/OperationDialog';
import { ActionSheet, type SheetAction } from '../../../components/ui';
import { useSheet } from '../../../hooks/useSheet';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsOnline } from '../../../store/selectors/device';
import { createMakeLeadPrompt, createRemoveLeadPrompt } from '../projectPrompts';
import { RemoveMemberSheet } from './RemoveMemberSheet';

interface MemberMenuProps {
  project: Project;
  /** Null closes the menu. */
  member: User | null;
  onClose(): void;
}

function findLeadBlocker(user: User): string | undefined {
  if (!user.active) {
    return 'This account is deactivated';
  }
  return canCreateProjects(user)
    ? undefined
    : 'Needs the Lead role, which an admin gives under More, Members';
}

export function MemberMenu({ project, member, onClose }: MemberMenuProps) {
  const offlineReason = useAppSelector(selectIsOnline) ? undefined : NEEDS_CONNECTION_TEXT;
  const [prompt, setPrompt] = useState<OperationPrompt | null>(null);
  const removeSheet = useSheet<User>();

  const listActions = (user: User): SheetAction[] => [
    project.leadIds.includes(user.id)
      ? {
          label: 'Remove as lead',
          icon: 'flag-outline',
          disabledReason: offlineReason,
          onPress: () => setPrompt(createRemoveLeadPrompt(project, user)),
        }
      : {
          label: 'Make lead',
          icon: 'flag-outline',
          disabledReason: offlineReason ?? findLeadBlocker(user),
          onPress: () => setPrompt(createMakeLeadPrompt(project, user)),
        },
    {
      label: 'Remove from project',
      icon: 'person-remove-outline',
      isDanger: true,
      disabledReason: offlineReason,
      onPress: () => removeSheet.openSheet(user),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={member !== null}
        title={member?.displayName ?? ''}
        subtitle={member?.email}
        actions={member ? listActions(member) : []}
        onClose={onClose}
      />
      <OperationDialog prompt={prompt} onClose={() => setPrompt(null)} />
      {removeSheet.subject && (
        <RemoveMemberSheet
          project={project}
          member={removeSheet.subject}
          {...removeSheet.controls}
        />
      )}
    </>
  );
}
