import type { WorkItem } from '../../../domain/models';
import { EmptyState } from '../../components/ui';

export function ChatThread({ item }: { item: WorkItem }) {
  return <EmptyState icon="chatbubbles-outline" title={`Chat about ${item.key}`} />;
}
