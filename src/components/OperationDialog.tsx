import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { OperationInput, OperationName } from '../../domain/operations';
import { useRequest } from '../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/selectors/device';
import { toastShown } from '../store/slices/toast';
import { runOperation } from '../usecases/runOperation';
import { NEEDS_CONNECTION_TEXT, OfflineNotice } from './OfflineNotice';
import { ConfirmDialog } from './ui';

type OperationCall = {
  [Name in OperationName]: { name: Name; input: OperationInput<Name> };
}[OperationName];

export interface OperationPrompt {
  operation: OperationCall;
  title: string;
  message: string;
  confirmLabel: string;
  isDanger?: boolean;
  successMessage: string;
}

interface OperationDialogProps {
  prompt: OperationPrompt | null;
  onClose(): void;
}

/** Confirms and runs a server operation. After a failure it stays open for a retry. */
export function OperationDialog({ prompt, onClose }: OperationDialogProps) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { runRequest, isBusy, failure, clearFailure } = useRequest();
  /** One per prompt, so a retry after a lost reply acts once. */
  const [clientId, setClientId] = useState(() => createUuid());

  const closeDialog = () => {
    setClientId(createUuid());
    clearFailure();
    onClose();
  };
  const confirmPrompt = async ({ operation: { name, input }, successMessage }: OperationPrompt) => {
    const { isSuccess } = await runRequest(() => dispatch(runOperation(name, input, clientId)));
    if (isSuccess) {
      dispatch(toastShown({ message: successMessage }));
      closeDialog();
    }
  };

  return (
    <ConfirmDialog
      isVisible={prompt !== null}
      title={prompt?.title ?? ''}
      message={prompt?.message}
      confirmLabel={prompt?.confirmLabel ?? ''}
      isDanger={prompt?.isDanger}
      isBusy={isBusy}
      isConfirmDisabled={!isOnline}
      error={failure?.message}
      onConfirm={() => prompt && confirmPrompt(prompt)}
      onCancel={closeDialog}
    >
      <OfflineNotice message={NEEDS_CONNECTION_TEXT} />
    </ConfirmDialog>
  );
}
