import { parseEmailList } from './emailList';

const BOTH_EMAILS = ['maya@acme.com', 'leo@acme.com'];

describe('parseEmailList', () => {
  test.each([
    ['commas', 'maya@acme.com,leo@acme.com,'],
    ['semicolons', 'maya@acme.com; leo@acme.com;'],
    ['lines', 'maya@acme.com\r\n\r\nleo@acme.com\n'],
    ['spaces and tabs', '  maya@acme.com \t\u00A0leo@acme.com '],
    ['full-width punctuation', 'maya＠acme.com，leo@acme.com'],
    ['names', 'Maya Okafor <maya@acme.com>, Léo J. Costa<leo@acme.com>'],
    ['names without separators', 'Maya <maya@acme.com> Leo <leo@acme.com>'],
    ['a bare address before a name', 'maya@acme.com Leo Costa <leo@acme.com>'],
    ['quoted names', '"Okafor, Maya" <maya@acme.com>, "Leo; @Ops" <leo@acme.com>'],
    ['unquoted names with commas', 'Okafor, Maya <maya@acme.com>; Costa, Leo (Ops) <leo@acme.com>'],
    ['an address as the name', '"old@acme.com" <maya@acme.com>, leo@acme.com <leo@acme.com>'],
    ['mailto links', 'MAILTO:maya@acme.com <mailto:leo@acme.com?subject=Hello>'],
    ['quotes and brackets', `["maya@acme.com", ('leo@acme.com')]`],
    ['a bulleted list with a full stop', '- maya@acme.com\n• leo@acme.com.'],
    ['a numbered list', '1. maya@acme.com\n2) leo@acme.com'],
    ['spreadsheet rows', 'Maya Okafor\tmaya@acme.com\tOps\r\nCosta, Leo J.\tleo@acme.com\t\r\n'],
    ['a header row', 'Name\tE-mail\tTeam\r\nMaya\tmaya@acme.com\tOps\r\nLeo\tleo@acme.com'],
    ['a column with its title', 'Email address\nmaya@acme.com\nleo@acme.com'],
    ['invisible characters', '\u202Amaya@acme.com\u202C, leo@acme.com\u200B'],
    ['repeats in any case', 'Maya@Acme.com, leo@acme.com, MAYA@ACME.COM'],
  ])('reads %s', (_, text) => {
    expect(parseEmailList(text)).toEqual({ emails: BOTH_EMAILS, invalidFragments: [] });
  });

  test('keeps the punctuation inside an address', () => {
    const email = "sean.o'brien+ops@mail.acme-ops.co.uk";
    expect(parseEmailList(email).emails).toEqual([email]);
  });

  test.each(['sam@acme', 'sam.acme.com', '@acme.com', 'sam@@acme.com', 'Sam Taylor'])(
    'reports "%s" and keeps the addresses around it',
    fragment => {
      expect(parseEmailList(`maya@acme.com, ${fragment}, leo@acme.com`)).toEqual({
        emails: BOTH_EMAILS,
        invalidFragments: [fragment],
      });
    },
  );

  test('does not take a mistyped address for part of the next name', () => {
    const { invalidFragments } = parseEmailList('sam.acme.com, Leo <leo@acme.com>');
    expect(invalidFragments).toEqual(['sam.acme.com']);
  });

  test('reports an invalid address without its name', () => {
    expect(parseEmailList('Sam Taylor <sam@acme>').invalidFragments).toEqual(['sam@acme']);
  });

  test('reports a spreadsheet row without an address', () => {
    const { invalidFragments } = parseEmailList('Maya\tmaya@acme.com\nSam\tsam.acme.com');
    expect(invalidFragments).toContain('sam.acme.com');
  });

  test('finds nothing in separators alone', () => {
    expect(parseEmailList(' ,;\n')).toEqual({ emails: [], invalidFragments: [] });
  });
});
