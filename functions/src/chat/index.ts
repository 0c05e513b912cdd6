import { onDocumentWritten } from 'firebase-functions/firestore';
import { syncChatMessage } from './syncChatMessage';

export const onChatMessageWritten = onDocumentWritten(
  { document: 'workItems/{itemId}/chatMessages/{messageId}', retry: true },
  async ({ data, params }) => {
    // A message document is removed only together with its item.
    if (data?.after.exists) {
      await syncChatMessage(params.itemId, params.messageId);
    }
  },
);
