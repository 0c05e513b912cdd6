import { useState } from 'react';
import { NEEDS_CONNECTION_TEXT } from '../../components/OfflineNotice';
import { OperationDialog, type OperationPrompt } from '../../components/OperationDialog';
import { ActionSheet, type SheetAction } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';

export interface MenuAction extends Omit<SheetAction, 'onPress'> {
  prompt: OperationPrompt;
}

interface OperationMenuProps {
  /** The menu is closed without it. */
  menu?: { title: string; subtitle: string; actions: MenuAction[] };
  onClose(): void;
}

/** A menu of server operations, each of which is confirmed before it runs. */
export function OperationMenu({ menu, onClose }: OperationMenuProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const [prompt, setPrompt] = useState<OperationPrompt | null>(null);
  const actions = (menu?.actions ?? []).map(action => ({
    ...action,
    disabledReason: isOnline ? action.disabledReason : NEEDS_CONNECTION_TEXT,
    onPress: () => setPrompt(action.prompt),
  }));

  return (
    <>
      <ActionSheet
        isVisible={menu !== undefined}
        title={menu?.title ?? ''}
        subtitle={menu?.subtitle}
        actions={actions}
        onClose={onClose}
      />
      <OperationDialog prompt={prompt} onClose={() => setPrompt(null)} />
    </>
  );
}
