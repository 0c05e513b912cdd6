import { readFileSync } from 'node:fs';
import { orderBy } from 'es-toolkit';
import { readItemCsv } from '../../../dev/csv/readItemCsv';
import { LIMITS } from '../../../domain/limits';

const CSV_ITEM_COUNT = 4;

const SENTENCE =
  'Migrate the warehouse Betriebsdatenerfassungsschnittstellenkonfiguration to the new gateway before the audit, and confirm with every site that scanners, label printers and scales still report correctly. ';

const PARAGRAPH = `${SENTENCE}See https://wiki.example.com/operations/gateway/migration-checklist?revision=2041&section=scanners 👍\n`;

function repeatToLength(text: string, length: number): string {
  return text.padEnd(length, SENTENCE).slice(0, length).trim();
}

/** Texts at or near the product's limits, with words and links that have no break opportunity. */
export const LONG_TEXTS = {
  adminName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz',
  memberName: 'Venkatanarasimharajuvaripeta Subrahmanyam Chandrasekharan',
  organizationName: 'Northfield International Packaging and Logistics Cooperative',
  projectName: 'Warehouse Automation and Regional Distribution Modernization',
  stateName: 'Waiting for customer approvals',
  title: repeatToLength(SENTENCE, LIMITS.titleLength),
  description: repeatToLength(PARAGRAPH, LIMITS.descriptionLength),
  note: repeatToLength(PARAGRAPH, LIMITS.noteLength),
};

const BUILT_IN_ITEMS = [
  {
    title: 'NullPointerException in com.example.gateway.ScannerSessionRegistry.releaseExpired()',
    description: 'Steps:\n1. Start the gateway\n2. Unplug the scanner\n\n\tat Registry.java:214',
  },
  { title: 'تحديث جدول المناوبات الليلية قبل التدقيق', description: 'يرجى مراجعة الجدول.' },
];

/** The rows of the `SCREENS_CSV` file that have the longest titles, or built-in items without it. */
export function loadItemTexts(): { title: string; description: string }[] {
  const csvPath = process.env.SCREENS_CSV;
  if (!csvPath) {
    return BUILT_IN_ITEMS;
  }
  const items = readItemCsv(readFileSync(csvPath)).items;
  if (items.length === 0) {
    throw new Error(`SCREENS_CSV (${csvPath}) has no items`);
  }
  return orderBy(items, [item => item.description !== '', item => item.title.length], ['desc'])
    .slice(0, CSV_ITEM_COUNT)
    .map(({ title, description }) => ({ title, description }));
}
