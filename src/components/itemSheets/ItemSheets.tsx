import { shallowEqual } from 'react-redux';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import type { SheetControls } from '../../hooks/useSheet';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import type { RootState } from '../../store/rootReducer';
import { selectProject } from '../../store/selectors/directory';
import { selectItem } from '../../store/selectors/items';
import { RejectSheet } from './RejectSheet';
import { RouteSheet } from './RouteSheet';
import { ShareSheet } from './ShareSheet';
import { TimeSheet } from './time/TimeSheet';
import { useTimeSheetSubject } from './time/useTimeSheetSubject';
import type { ItemSheetRequest } from './types';

export type { ItemSheetRequest };

const RECIPIENT_SHEETS = { route: RouteSheet, reject: RejectSheet, share: ShareSheet };

interface ItemSheetsProps {
  request: ItemSheetRequest | null;
  onClose(): void;
}

/** Shows the sheet that `request` names. It is unmounted once hidden, so each form starts fresh. */
export function ItemSheets({ request, onClose }: ItemSheetsProps) {
  const { retainedValue: shownRequest, releaseValue } = useRetainedValue(request);
  if (!shownRequest) {
    return null;
  }

  const key = JSON.stringify(shownRequest);
  const visibility = { isVisible: request !== null, onClose, onHidden: releaseValue };
  switch (shownRequest.kind) {
    case 'route':
    case 'reject':
    case 'share': {
      const { kind, itemId } = shownRequest;
      return <RecipientSheetHost key={key} kind={kind} itemId={itemId} {...visibility} />;
    }
    default:
      return <TimeSheetHost key={key} request={shownRequest} {...visibility} />;
  }
}

function selectItemWithProject(state: RootState, itemId: string) {
  const item = selectItem(state, itemId);
  const project = selectProject(state, item?.projectId);
  return item && project ? { item, project } : null;
}

interface RecipientSheetHostProps extends SheetControls {
  kind: keyof typeof RECIPIENT_SHEETS;
  itemId: string;
}

function RecipientSheetHost({ kind, itemId, ...visibility }: RecipientSheetHostProps) {
  useWatch({ name: 'item', itemId });
  // Retained, so that typed text stays on screen when the item is deleted meanwhile.
  const { retainedValue: subject } = useRetainedValue(
    useAppSelector(state => selectItemWithProject(state, itemId), shallowEqual),
  );
  const RecipientSheet = RECIPIENT_SHEETS[kind];
  return subject && <RecipientSheet {...subject} {...visibility} />;
}

function TimeSheetHost({ request, ...visibility }: SheetControls & { request: ItemSheetRequest }) {
  const subject = useTimeSheetSubject(request);
  return subject && <TimeSheet {...subject} {...visibility} />;
}
