import { formatCount } from '../../../domain/text';
import { ConfirmDialog, Notice } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUnsentCount } from '../../store/selectors/outbox';
import { sessionEnded } from '../../store/slices/session';

export function SignOutDialog({ isVisible, onClose }: { isVisible: boolean; onClose(): void }) {
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentCount);

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Sign out?"
      message="Alerts stop, and your items are no longer available on this device."
      confirmLabel="Sign out"
      isDanger={unsentCount > 0}
      onConfirm={() => dispatch(sessionEnded(null))}
      onCancel={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          kind="warning"
          title={`${formatCount(unsentCount, 'change')} not sent yet`}
          message="Your team will not see this work until you sign in again on this device. It is kept for you alone."
        />
      )}
    </ConfirmDialog>
  );
}
