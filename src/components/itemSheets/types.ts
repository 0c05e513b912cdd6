import type { Project, WorkItem } from '../../../domain/models';
import type { SheetControls } from '../../hooks/useSheet';

export type ItemSheetRequest =
  | { kind: 'route' | 'reject' | 'share' | 'logTime'; itemId: string }
  /** Edits one of the user's time entries in the current week. */
  | { kind: 'editTime'; timeEntryId: string }
  /** Corrects a time entry, or an edit of one, that the server refused. */
  | { kind: 'redoTime'; outboxEntryId: string };

export interface ItemSheetProps extends SheetControls {
  item: WorkItem;
  project: Project;
}
