import { isGroupHeader, type InboxRow } from '../../../domain/inbox/rows';

/** At the default text size. The estimates are low, so that the rows fill the viewport. */
const HEADER_ROW_HEIGHT = 44;
const ONE_LINE_ROW_HEIGHT = 108;
const TWO_LINE_ROW_HEIGHT = 130;
const TITLE_CHARACTER_WIDTH = 7;
const TITLE_SIDE_MARGINS = 64;

interface Viewport {
  width: number;
  height: number;
}

function estimateRowHeight(row: InboxRow, { width }: Viewport): number {
  if (isGroupHeader(row)) {
    return HEADER_ROW_HEIGHT;
  }
  const isTitleWrapped = row.title.length * TITLE_CHARACTER_WIDTH > width - TITLE_SIDE_MARGINS;
  return isTitleWrapped ? TWO_LINE_ROW_HEIGHT : ONE_LINE_ROW_HEIGHT;
}

/** The first of `rows` that start inside `viewport`. Measuring them would take more layout passes. */
export function takeVisibleRows(rows: InboxRow[], viewport: Viewport): InboxRow[] {
  const visibleRows: InboxRow[] = [];
  let offset = 0;
  for (const row of rows) {
    if (offset >= viewport.height) {
      break;
    }
    visibleRows.push(row);
    offset += estimateRowHeight(row, viewport);
  }
  return visibleRows;
}
