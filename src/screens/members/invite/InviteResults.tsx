import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import type { OperationInput, OperationResult } from '../../../../domain/operations';
import {
  INVITATION_LIMITS,
  type InvitationOutcome,
} from '../../../../domain/operations/organization';
import { formatCount } from '../../../../domain/text';
import { Badge, Button, ButtonRow, ListGroup, ListRow, Notice } from '../../../components/ui';
import { useOperation } from '../../../hooks/useOperation';
import type { Tone } from '../../../theme';
import { InviteLayout } from './InviteLayout';

export interface InvitationBatch extends OperationResult<'inviteMembers'> {
  input: OperationInput<'inviteMembers'>;
}

const OUTCOME_BADGES: Record<InvitationOutcome, { label: string; tone: Tone }> = {
  invited: { label: 'Invited', tone: 'brand' },
  alreadyInvited: { label: 'Already invited', tone: 'neutral' },
  alreadyMember: { label: 'Already a member', tone: 'neutral' },
  mailFailed: { label: 'Not sent', tone: 'red' },
};

interface InviteResultsProps {
  batch: InvitationBatch;
  onInviteMore(): void;
}

export function InviteResults({ batch, onInviteMore }: InviteResultsProps) {
  const navigation = useNavigation();
  const { submit, isBusy, failure } = useOperation('inviteMembers');
  const [results, setResults] = useState(batch.results);
  const [failedResults, otherResults] = partition(
    results,
    ({ outcome }) => outcome === 'mailFailed',
  );
  const sentCount = results.filter(({ outcome }) => outcome === 'invited').length;

  const retryFailedMail = async () => {
    const outcome = await submit({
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
      <ListGroup>
        {[...failedResults, ...otherResults].map(({ email, outcome }) => (
          <ListRow key={email} title={email} trailing={<Badge {...OUTCOME_BADGES[outcome]} />} />
        ))}
      </ListGroup>
    </InviteLayout>
  );
}
