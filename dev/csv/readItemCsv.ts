import { isEqual, mapValues } from 'es-toolkit';
import { estimateHoursTextField } from '../../domain/hours';
import { LIMITS } from '../../domain/limits';
import { collapseWhitespace, formatCount, truncateText } from '../../domain/text';
import { normalizeColumnName, readTable } from './readTable';

/** The accepted names of each column, normalized. */
const COLUMN_NAMES = {
  sourceKey: ['issuekey', 'key'],
  title: ['title', 'summary'],
  description: ['description'],
  estimate: ['storypoint', 'storypoints', 'estimate'],
};

export interface CsvItem {
  rowNumber: number;
  /** The item's key in the tracker that it came from. Empty when the file has none. */
  sourceKey: string;
  title: string;
  description: string;
  /** One story point counts as one hour. */
  estimateHours: number | null;
}

export interface CsvWarning {
  rowNumber: number;
  message: string;
}

/** Returns items that are within the product's limits, and a warning for each change or omission. */
export function readItemCsv(bytes: Uint8Array): { items: CsvItem[]; warnings: CsvWarning[] } {
  const { columnNames, rows } = readTable(bytes, COLUMN_NAMES.title);
  const columnIndexes = mapValues(COLUMN_NAMES, names =>
    columnNames.findIndex(name => names.includes(name)),
  );
  const items: CsvItem[] = [];
  const warnings: CsvWarning[] = [];

  for (const { rowNumber, cells } of rows) {
    const addWarning = (message: string) => warnings.push({ rowNumber, message });
    const fields = mapValues(columnIndexes, index => cells[index] ?? '');
    if (isEqual(cells.map(normalizeColumnName), columnNames)) {
      addWarning('Skipped, because it repeats the header');
    } else if (cells.slice(columnNames.length).some(Boolean)) {
      addWarning('Skipped, because it has more cells than the header');
    } else if (!fields.title) {
      addWarning('Skipped, because it has no title');
    } else {
      items.push({ rowNumber, ...convertFields(fields, addWarning) });
    }
  }
  return { items, warnings };
}

function convertFields(
  fields: Record<keyof typeof COLUMN_NAMES, string>,
  addWarning: (message: string) => void,
) {
  function shortenText(label: string, text: string, maxLength: number): string {
    if (text.length > maxLength) {
      addWarning(`${label} shortened to ${formatCount(maxLength, 'character')}`);
    }
    return truncateText(text, maxLength);
  }

  const estimate = estimateHoursTextField.safeParse(fields.estimate);
  if (!estimate.success) {
    addWarning(`Estimate "${fields.estimate}" left out (${estimate.error.issues[0]?.message})`);
  }
  return {
    sourceKey: fields.sourceKey,
    title: shortenText('Title', collapseWhitespace(fields.title), LIMITS.titleLength),
    description: shortenText('Description', fields.description, LIMITS.descriptionLength),
    estimateHours: estimate.data ?? null,
  };
}
