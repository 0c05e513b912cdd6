import { useState } from 'react';
import type { CommentKind } from '../../../../domain/models';
import { PAGE_SIZE } from '../../../../domain/page';
import { useWatch } from '../../../hooks/useWatch';

/** Watches both kinds whichever tab is shown, so that both are cached for offline use. */
export function useCommentWatches(itemId: string) {
  const [pageSizes, setPageSizes] = useState({ comment: PAGE_SIZE, status: PAGE_SIZE });
  useWatch({ name: 'comments', itemId, kind: 'comment', pageSize: pageSizes.comment });
  useWatch({ name: 'comments', itemId, kind: 'status', pageSize: pageSizes.status });

  const loadEarlierComments = (kind: CommentKind) =>
    setPageSizes({ ...pageSizes, [kind]: pageSizes[kind] + PAGE_SIZE });
  return { loadEarlierComments };
}
