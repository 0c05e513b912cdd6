import type { ReactNode } from 'react';
import { isRetryable, type Failure } from '../../../domain/errors';
import { findState } from '../../../domain/itemEdits';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import { selectUserName, selectUsersById } from '../../store/selectors/directory';
import { selectItemActionBlocker } from '../../store/selectors/itemRights';
import { selectUnsentEditEntries } from '../../store/selectors/items';
import { FailureNotice } from '../FailureNotice';
import { ItemLabel } from '../ItemLabel';
import { ListPlaceholder } from '../ListPlaceholder';
import { Button, Notice, Sheet } from '../ui';
import { NoRecipients } from './NoRecipients';
import type { ItemSheetProps } from './types';

const TEXTS = {
  route: { title: 'Route', emptyTitle: 'Nobody to route to' },
  reject: { title: 'Reject', emptyTitle: 'Nobody to return this to' },
  share: { title: 'Share', emptyTitle: 'Nobody to share with' },
};
type RecipientAction = keyof typeof TEXTS;

interface RecipientFormSheetProps extends ItemSheetProps {
  action: RecipientAction;
  hasRecipients: boolean;
  isDirty: boolean;
  isBusy: boolean;
  failure: Failure | null;
  submitLabel: string;
  onSubmit(): void;
  children: ReactNode;
}

/** A hand-over that overtook the user's own queued edit would make that edit conflict. */
function selectSubmitBlocker(state: RootState, itemId: string, action: RecipientAction) {
  const isWaitingForEdit =
    action !== 'share' && selectUnsentEditEntries(state).some(entry => entry.itemId === itemId);
  return (
    selectItemActionBlocker(state, itemId, action) ??
    (isWaitingForEdit ? 'Your last change to this item is still being sent.' : null)
  );
}

/** The frame that the Route, Reject and Share sheets share. */
export function RecipientFormSheet({
  action,
  item,
  project,
  hasRecipients,
  isBusy,
  failure,
  submitLabel,
  onSubmit,
  children,
  ...sheetProps
}: RecipientFormSheetProps) {
  const profile = useProfile();
  const blocker = useAppSelector(state => selectSubmitBlocker(state, item.id, action));
  const assigneeName = useAppSelector(state => selectUserName(state, item.assigneeId));
  const isLoadingMembers = useAppSelector(state =>
    project.memberIds.some(userId => !selectUsersById(state)[userId]),
  );
  const hasNobody = !hasRecipients && !isLoadingMembers;

  const renderNotice = () => {
    // A hand-over whose reply was lost may have ended the user's rights, and can still be retried.
    if (blocker && !(failure && isRetryable(failure))) {
      return <Notice kind="warning" message={blocker} />;
    }
    if (failure?.reason === 'conflict') {
      const stateName = findState(project, item.stateId)?.name;
      const assignee = item.assigneeId === profile.id ? 'you' : assigneeName;
      const message = `${item.key} is now ${stateName}, with ${assignee}. Send again if this still applies.`;
      return <Notice kind="error" title={failure.message} message={message} />;
    }
    return <FailureNotice failure={failure} onRetry={onSubmit} />;
  };

  return (
    <Sheet
      {...sheetProps}
      title={TEXTS[action].title}
      subtitle={<ItemLabel itemKey={item.key} title={item.title} />}
      isBusy={isBusy}
      isScrollable={!hasNobody}
      footer={
        hasRecipients && (
          <>
            {!isBusy && renderNotice()}
            <Button
              label={submitLabel}
              variant={action === 'reject' ? 'danger' : 'primary'}
              isBusy={isBusy}
              isDisabled={!isBusy && blocker !== null}
              onPress={onSubmit}
            />
          </>
        )
      }
    >
      {hasRecipients && children}
      {!hasRecipients && isLoadingMembers && <ListPlaceholder listName="members" />}
      {hasNobody && (
        <NoRecipients
          title={TEXTS[action].emptyTitle}
          project={project}
          onCloseSheet={sheetProps.onClose}
        />
      )}
    </Sheet>
  );
}
