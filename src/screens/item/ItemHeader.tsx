import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { memo, useState } from 'react';
import { buildItemLink } from '../../../domain/itemLinks';
import { ITEM_TYPE_LABELS } from '../../../domain/labels';
import type { Project, WorkItem } from '../../../domain/models';
import { canManageProject } from '../../../domain/rights';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { ItemLabel } from '../../components/ItemLabel';
import { getMuteToggle } from '../../components/muteToggle';
import { StateBadge } from '../../components/StateBadge';
import { ActionSheet, IconButton, StackHeader, type SheetAction } from '../../components/ui';
import { useCopyText } from '../../hooks/useCopyText';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectItemActionBlocker } from '../../store/selectors/itemRights';
import { selectIsMuted } from '../../store/selectors/settings';
import { toastShown } from '../../store/slices/toast';
import { setItemMuted } from '../../usecases/setItemMuted';

interface ItemHeaderProps {
  item: WorkItem;
  project: Project;
  /** Shows the item's title and state, for a tab that hides the summary. */
  isCompact: boolean;
  onDelete(): void;
}

export const ItemHeader = memo(function ItemHeaderView({
  item,
  project,
  isCompact,
  onDelete,
}: ItemHeaderProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const profile = useProfile();
  const copyText = useCopyText();
  const isMuted = useAppSelector(state => selectIsMuted(state, item.id));
  const editBlocker = useAppSelector(state => selectItemActionBlocker(state, item.id, 'edit'));
  const deleteBlocker = useAppSelector(state => selectItemActionBlocker(state, item.id, 'delete'));
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const memberActions: SheetAction[] = [
    {
      ...getMuteToggle(isMuted),
      onPress: () => {
        if (dispatch(setItemMuted(item.id, !isMuted))) {
          dispatch(toastShown({ message: `Alerts for ${item.key} are ${isMuted ? 'on' : 'off'}` }));
        }
      },
    },
    {
      label: 'Copy link',
      icon: 'link-outline',
      onPress: () => copyText(buildItemLink(item.key), 'Link copied'),
    },
  ];
  const leadActions: SheetAction[] = [
    {
      label: 'Edit',
      icon: 'create-outline',
      disabledReason: editBlocker ?? undefined,
      opensScreen: true,
      onPress: () => navigation.navigate('ItemForm', { itemId: item.id }),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDanger: true,
      disabledReason: deleteBlocker ?? undefined,
      onPress: onDelete,
    },
  ];
  const facts = compact([project.name, ITEM_TYPE_LABELS[item.type], isMuted && 'Muted']);

  return (
    <>
      <StackHeader
        title={item.key}
        subtitle={isCompact ? item.title : facts.join(' · ')}
        onBack={navigation.goBack}
        trailing={
          <>
            {isCompact && <StateBadge item={item} />}
            <IconButton
              variant="plain"
              icon="ellipsis-horizontal"
              label="Item options"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <ConnectionStrip />
      <ActionSheet
        isVisible={isMenuOpen}
        title="Item options"
        subtitle={<ItemLabel itemKey={item.key} title={item.title} />}
        actions={[...memberActions, ...(canManageProject(profile, project) ? leadActions : [])]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
});
