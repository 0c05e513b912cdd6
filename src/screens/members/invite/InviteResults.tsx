import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import type { OperationInput, OperationResult } from '../../../../domain/operations';
import {
  INVITATION_LIMITS,
  type InvitationOutcome,
} from '../../../../domain/operations/organization';
import { formatCount } from '../../../../domain/text';
import {
  Button,
  ButtonRow,
  IconCircle,
  ListGroup,
  ListRow,
  Notice,
  type IconName,
} from '../../../components/ui';
import { useOperation } from '../../../hooks/useOperation';
import type { Tone } from '../../../theme';
import { InviteLayout } from './InviteLayout';

export interface InvitationBatch extends OperationResult<'inviteMembers'> {
  input: OperationInput<'inviteMembers'>;
}

const OUTCOMES: Record<InvitationOutcome, { label: string; icon: IconName; tone: Tone }> = {
  invited: { label: 'Invited', icon: 'checkmark', tone: 'brand' },
  alreadyInvited: { label: 'Already invited', icon: 'time-outline', tone: 'amber' },
  alreadyMember: { label: 'Already a member', icon: 'person-outline', tone: 'blue' },
  mailFailed: { label: 'Not sent', icon: 'alert', tone: 'red' },
};

interface InviteResultsProps {
  batch: InvitationBatch;
  onInviteMore(): void;
}

export function InviteResults({ batch, onInviteMore }: InviteResultsProps) {
  const navigation = useNavigation();
  const { submitOperation, isBusy, failure } = useOperation('inviteMembers');
  const [results, setResults] = useState(batch.results);
  const [failedResults, otherResults] = partition(
    results,
    ({ outcome }) => outcome === 'mailFailed',
  );
  const sentCount = results.filter(({ outcome }) => outcome === 'invited').length;
  const hasExtendedInvitations =
    batch.input.projectIds.length > 0 &&
    results.some(({ outcome }) => outcome === 'alreadyInvited');

  const retryFailedMail = async () => {
    const outcome = await submitOperation({
      ...batch.input,
      emails: failedResults.map(({ email }) => email),
    });
    if (outcome.isSuccess) {
      setResults([...outcome.result.results, ...otherResults]);
    }
  };

  const footer =
    failedResults.length > 0 ? (
      <>
        <Notice
          kind="error"
          message={
            failure?.message ??
            `We could not send ${formatCount(failedResults.length, 'e-mail')}. Try again now, or later from Invitations.`
          }
        />
        <Button label="Try again" isBusy={isBusy} onPress={retryFailedMail} />
      </>
    ) : (
      <ButtonRow>
        <Button variant="secondary" label="Invite more" onPress={onInviteMore} />
        <Button label="Done" onPress={navigation.goBack} />
      </ButtonRow>
    );
  return (
    <InviteLayout footer={footer}>
      {sentCount > 0 && (
        <Notice
          kind="success"
          title={`${formatCount(sentCount, 'invitation')} sent`}
          message={`To join, they sign up with that address within ${INVITATION_LIMITS.lifetimeDays} days.`}
        />
      )}
      {hasExtendedInvitations && (
        <Notice message="Those already invited keep their role, and will also join the chosen projects." />
      )}
      <ListGroup>
        {[...failedResults, ...otherResults].map(({ email, outcome }) => {
          const { label, icon, tone } = OUTCOMES[outcome];
          return (
            <ListRow
              key={email}
              leading={<IconCircle icon={icon} tone={tone} size={32} />}
              title={email}
              subtitle={label}
            />
          );
        })}
      </ListGroup>
    </InviteLayout>
  );
}
