import type { Failure } from '../../domain/errors';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/selectors/device';
import { FailureNotice } from './FailureNotice';
import { NEEDS_CONNECTION_TEXT, OfflineNotice } from './OfflineNotice';
import { Button } from './ui';

interface SubmitControlsProps {
  label: string;
  isBusy: boolean;
  failure: Failure | null;
  isDanger?: boolean;
  isDisabled?: boolean;
  onSubmit(): void;
}

/** The main button of a form that needs a connection, under the reason why it is disabled or failed. */
export function SubmitControls({
  label,
  isBusy,
  failure,
  isDanger,
  isDisabled,
  onSubmit,
}: SubmitControlsProps) {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <>
      <OfflineNotice message={NEEDS_CONNECTION_TEXT} />
      {isOnline && <FailureNotice failure={failure} onRetry={onSubmit} />}
      <Button
        label={label}
        variant={isDanger ? 'danger' : 'primary'}
        isBusy={isBusy}
        isDisabled={isDisabled || !isOnline}
        onPress={onSubmit}
      />
    </>
  );
}
