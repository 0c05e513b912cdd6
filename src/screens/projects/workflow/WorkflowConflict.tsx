import { ERROR_MESSAGES } from '../../../../domain/errors';
import { Button, ButtonRow, Notice } from '../../../components/ui';

interface WorkflowConflictProps {
  onDiscard(): void;
  onMerge(): void;
}

export function WorkflowConflict({ onDiscard, onMerge }: WorkflowConflictProps) {
  return (
    <>
      <Notice
        kind="warning"
        title={ERROR_MESSAGES.conflict}
        message="Combine their changes with yours, then check the result before you save."
      />
      <ButtonRow>
        <Button label="Discard mine" variant="secondary" onPress={onDiscard} />
        <Button label="Combine" onPress={onMerge} />
      </ButtonRow>
    </>
  );
}
