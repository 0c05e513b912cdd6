import { CsvError, parse } from 'csv-parse/sync';
import { CommandError } from '../cli/runCommand';

const DELIMITER_PATTERN = /[,;\t|]/;

/** Keyed by the first byte of the byte-order mark. Neither byte occurs in UTF-8. */
const UTF16_ENCODINGS: Record<number, string> = { 0xff: 'utf-16le', 0xfe: 'utf-16be' };

export interface TableRow {
  /** As a spreadsheet numbers it: the first row of the file is 1. */
  rowNumber: number;
  cells: string[];
}

/** `Issue key`, `issue_key` and `ISSUEKEY` all become `issuekey`. */
export function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

function decodeText(bytes: Uint8Array): string {
  const encoding = UTF16_ENCODINGS[bytes[0] ?? 0] ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new CommandError(`The file is not valid ${encoding} text. Save it as "CSV UTF-8".`);
  }
}

function parseRecords(text: string, delimiter: string, firstLine: number): string[][] {
  try {
    return parse(text, {
      delimiter,
      from_line: firstLine,
      ltrim: delimiter !== '\t',
      relax_column_count: true,
      relax_quotes: true,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new CommandError(`The file is not valid CSV. ${error.message}`)
      : error;
  }
}

/**
 * Reads a delimited file. Its header is the first line that has one of `requiredColumnNames`,
 * and that line decides the delimiter. Blank rows are dropped.
 */
export function readTable(bytes: Uint8Array, requiredColumnNames: string[]) {
  const lines = decodeText(bytes).split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex(line =>
    line
      .split(DELIMITER_PATTERN)
      .some(cell => requiredColumnNames.includes(normalizeColumnName(cell))),
  );
  if (headerIndex === -1) {
    throw new CommandError(`The file has no column named "${requiredColumnNames.join('" or "')}".`);
  }

  const delimiter = lines[headerIndex]?.match(DELIMITER_PATTERN)?.[0] ?? ',';
  const headerRowNumber = headerIndex + 1;
  const [header = [], ...records] = parseRecords(lines.join('\n'), delimiter, headerRowNumber);
  const rows: TableRow[] = records.map((cells, index) => ({
    rowNumber: headerRowNumber + index + 1,
    cells: cells.map(cell => cell.trim()),
  }));
  return {
    columnNames: header.map(normalizeColumnName),
    rows: rows.filter(row => row.cells.some(Boolean)),
  };
}
