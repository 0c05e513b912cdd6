import { readItemCsv } from './readItemCsv';

const HEADER = 'issuekey,title,description,storypoint';
const CLEAN_CSV = `${HEADER}\nXD-1,Café sign,"Two\nlines",1.5\nXD-2,Paint,,\n`;
const EXPECTED_ITEMS = [
  { sourceKey: 'XD-1', title: 'Café sign', description: 'Two\nlines', estimateHours: 1.5 },
  { sourceKey: 'XD-2', title: 'Paint', description: '', estimateHours: null },
];

const readText = text => readItemCsv(Buffer.from(text));

test.each([
  ['a clean file', CLEAN_CSV],
  ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
  ['CRLF line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['semicolons and a decimal comma', CLEAN_CSV.replaceAll(',', ';').replace('1.5', '1,5')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['spaces after the delimiter', CLEAN_CSV.replaceAll(',', ', ')],
  ['Jira column names', CLEAN_CSV.replace(HEADER, 'Issue key,Summary,DESCRIPTION,Story Points')],
  ['a caption and blank rows', `Backlog export\n\n${CLEAN_CSV},,,\n`],
  ['UTF-16LE', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le').swap16()],
])('reads %s', (_variant, content) => {
  expect(readItemCsv(Buffer.from(content))).toMatchObject({ items: EXPECTED_ITEMS, warnings: [] });
});

test('finds columns by name and needs only the title', () => {
  expect(readText('owner,title\nLena,Paint').items).toEqual([
    { rowNumber: 2, sourceKey: '', title: 'Paint', description: '', estimateHours: null },
  ]);
});

test('shortens text beyond the limits and says so', () => {
  const { items, warnings } = readText(`title,description\n${'t'.repeat(201)},${'d'.repeat(5001)}`);

  expect(items).toMatchObject([
    { title: `${'t'.repeat(199)}…`, description: `${'d'.repeat(4999)}…` },
  ]);
  expect(warnings).toEqual([
    { rowNumber: 2, message: 'Title shortened to 200 characters' },
    { rowNumber: 2, message: 'Description shortened to 5,000 characters' },
  ]);
});

test.each([
  ['XD-1,,Only a description,1', 'it has no title'],
  ['XD-1,Paint,red, green,1', 'it has more cells than the header'],
  [HEADER, 'it repeats the header'],
])('skips the row %s because %s', (row, cause) => {
  expect(readText(`${HEADER}\n${row}`)).toEqual({
    items: [],
    warnings: [{ rowNumber: 2, message: `Skipped, because ${cause}` }],
  });
});

test('keeps an item whose estimate is unreadable', () => {
  const { items, warnings } = readText('title,estimate\nPaint,large');

  expect(items).toMatchObject([{ title: 'Paint', estimateHours: null }]);
  expect(warnings[0].message).toContain('Estimate "large" left out');
});

test.each([
  ['a file without a title column', 'name,notes\nPaint,Soon', 'no column named "title"'],
  ['an empty file', '', 'no column named "title"'],
  ['an unclosed quote', 'title\n"Paint', 'not valid CSV'],
  ['a legacy encoding', Buffer.from(CLEAN_CSV, 'latin1'), 'Save it as "CSV UTF-8"'],
])('refuses %s', (_variant, content, expectedMessage) => {
  expect(() => readItemCsv(Buffer.from(content))).toThrow(expectedMessage);
});
