import { memo, useCallback } from 'react';
import type { ItemTab } from '../../../domain/itemTabs';
import type { Project, WorkItem } from '../../../domain/models';
import { PAGE_SIZE } from '../../../domain/page';
import { Screen, useIsKeyboardVisible } from '../../components/ui';
import { useWatch } from '../../hooks/useWatch';
import { ChatThread } from '../chat/ChatThread';
import { ItemTimeTab } from '../time/ItemTimeTab';
import type { CommentRequest } from './comments/CommentModals';
import { CommentsTab } from './comments/CommentsTab';
import { useCommentWatches } from './comments/useCommentWatches';
import { ItemActionBar, type ActionBarSheet } from './ItemActionBar';
import { ItemHeader } from './ItemHeader';
import { ItemOverview } from './ItemOverview';
import { ItemSummary } from './ItemSummary';
import { ItemTabs } from './ItemTabs';
import { useMarkItemOpened } from './useMarkItemOpened';

interface ItemDetailProps {
  item: WorkItem;
  project: Project;
  chosenTab: ItemTab | undefined;
  onChangeTab(tab: ItemTab): void;
  onOpenSheet(kind: ActionBarSheet): void;
  onRequestCommentModal(request: CommentRequest): void;
  onDelete(): void;
}

export const ItemDetail = memo(function ItemDetailView({
  item,
  project,
  chosenTab,
  onChangeTab,
  onOpenSheet,
  onRequestCommentModal,
  onDelete,
}: ItemDetailProps) {
  const tab = chosenTab ?? 'comment';
  const isKeyboardVisible = useIsKeyboardVisible();
  const { loadEarlierComments } = useCommentWatches(item.id);
  // Caches the entries for offline use. The Time tab pages them with a watch of its own.
  useWatch(tab === 'time' ? null : { name: 'timeEntries', itemId: item.id, pageSize: PAGE_SIZE });
  useMarkItemOpened(item);

  const openRejectSheet = useCallback(() => onOpenSheet('reject'), [onOpenSheet]);
  const tabs = <ItemTabs itemId={item.id} tab={tab} onChange={onChangeTab} />;
  const hasActionBar = tab !== 'chat' && !isKeyboardVisible;

  return (
    <Screen
      hasBottomBar
      header={
        <ItemHeader item={item} project={project} isCompact={tab === 'chat'} onDelete={onDelete} />
      }
      footer={
        hasActionBar && <ItemActionBar item={item} project={project} onOpenSheet={onOpenSheet} />
      }
    >
      {tab === 'chat' ? (
        <>
          {tabs}
          <ChatThread item={item} />
        </>
      ) : (
        <ItemOverview
          summary={<ItemSummary item={item} project={project} onReject={openRejectSheet} />}
          tabs={tabs}
          chosenTab={chosenTab}
          renderPanel={scrollToTabs =>
            tab === 'time' ? (
              <ItemTimeTab item={item} />
            ) : (
              <CommentsTab
                key={tab}
                item={item}
                kind={tab}
                onComposerFocus={scrollToTabs}
                onShowEarlier={() => loadEarlierComments(tab)}
                onRequestModal={onRequestCommentModal}
              />
            )
          }
        />
      )}
    </Screen>
  );
});
