import { useState } from 'react';
import { FORMER_MEMBER_NAME } from '../../domain/people';
import { useDeleteAccount } from '../hooks/useDeleteAccount';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/selectors/device';
import { selectOrganizationName } from '../store/selectors/organization';
import { selectOrgId } from '../store/selectors/session';
import { NEEDS_CONNECTION_TEXT, OfflineNotice } from './OfflineNotice';
import { ConfirmDialog, TextField } from './ui';

const CONFIRMATION_WORD = 'DELETE';

function getAccountTexts(hasOrganization: boolean) {
  return {
    title: 'Delete your account?',
    message: hasOrganization
      ? `Your sign-in, settings and unsent work are erased. Your comments, messages and time stay with the team, as “${FORMER_MEMBER_NAME}”. This cannot be undone.`
      : 'Your name and sign-in are erased. This cannot be undone.',
    confirmLabel: 'Delete account',
  };
}

function getOrganizationTexts(organizationName = 'your organization') {
  return {
    title: `Delete ${organizationName} too?`,
    message:
      'You are its only member, so the organization goes with your account: every project, item, chat and time entry.',
    confirmLabel: 'Delete both',
  };
}

interface DeleteAccountDialogProps {
  isVisible: boolean;
  onClose(): void;
}

/** The server asks for the second confirmation when the user is an organization's only member. */
export function DeleteAccountDialog({ isVisible, onClose }: DeleteAccountDialogProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const hasOrganization = useAppSelector(selectOrgId) !== null;
  const organizationName = useAppSelector(selectOrganizationName);
  const { deleteAccount, isBusy, failure, clearFailure } = useDeleteAccount();
  const [isOnlyMember, setIsOnlyMember] = useState(false);
  const [typedWord, setTypedWord] = useState('');
  const isWordMissing = isOnlyMember && typedWord.trim().toUpperCase() !== CONFIRMATION_WORD;

  const confirmDeletion = async () => {
    const refusal = await deleteAccount(isOnlyMember);
    if (refusal?.field === 'deleteOrganization') {
      setIsOnlyMember(true);
      clearFailure();
    }
  };
  const resetDialog = () => {
    setIsOnlyMember(false);
    setTypedWord('');
    clearFailure();
  };

  return (
    <ConfirmDialog
      {...(isOnlyMember
        ? getOrganizationTexts(organizationName)
        : getAccountTexts(hasOrganization))}
      isVisible={isVisible}
      isDanger
      isBusy={isBusy}
      isConfirmDisabled={!isOnline || isWordMissing}
      error={failure?.message}
      onConfirm={confirmDeletion}
      onCancel={onClose}
      onHidden={resetDialog}
    >
      {isOnlyMember && (
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={typedWord}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={setTypedWord}
        />
      )}
      <OfflineNotice message={NEEDS_CONNECTION_TEXT} />
    </ConfirmDialog>
  );
}
