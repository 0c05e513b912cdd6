import {
  findMentionQuery,
  insertMention,
  insertMentionSign,
  matchMentionQuery,
  resolveMentionIds,
} from './mentions';

const USERS = Object.entries({
  anna: 'Anna-Lena Frey',
  fred: 'Frédéric Roux',
  sam: 'Sam',
  samLee1: 'Sam Lee',
  samLee2: 'Sam Lee',
  wei: '王伟',
}).map(([id, displayName]) => ({ id, displayName }));

test.each([
  ['fre', ['fred', 'anna']],
  ['FRÉD', ['fred']],
  ['lena', ['anna']],
  ['sam l', ['samLee1', 'samLee2']],
  ['王', ['wei']],
  ['oux', []],
  ['Sam Lee ', []],
])('@%s suggests %j', (query, expectedIds) => {
  expect(matchMentionQuery(USERS, query).map(user => user.id)).toEqual(expectedIds);
});

test.each([
  ['Ask @', ''],
  ['Ask (@Sam L', 'Sam L'],
  ['请问@王', '王'],
  ['sam@example', undefined],
  ['Meet @ noon', undefined],
  ['@Sam\nthanks', undefined],
])('the mention query at the end of %j is %j', (text, expectedQuery) => {
  expect(findMentionQuery(text, text.length)?.query).toBe(expectedQuery);
});

test('a mention inserted in mid-text is followed by one space and the cursor', () => {
  const text = 'Ask @fr today';
  expect(insertMention(text, findMentionQuery(text, 7), 'Frédéric Roux')).toEqual({
    text: 'Ask @Frédéric Roux today',
    cursorIndex: 19,
  });
});

test('the mention sign is separated from a preceding word', () => {
  expect(insertMentionSign('Ask', 3)).toEqual({ text: 'Ask @', cursorIndex: 5 });
});

test.each([
  ['a name typed without case or accents', '@frederic roux, hi', [], ['fred']],
  ['a repeated name', '@Sam @Sam', [], ['sam']],
  ['the picked namesake', '@Sam Lee hi', ['samLee2'], ['samLee2']],
  ['two picked namesakes', '@Sam Lee @Sam Lee', ['samLee2', 'samLee1'], ['samLee2', 'samLee1']],
  ['a namesake that was not picked', '@Sam Lee hi', [], []],
  ['a picked name that was deleted', 'hi', ['fred'], []],
  ['a name inside a longer word', '@Samuel', ['sam'], []],
  ['an e-mail address', 'info@sam.example', [], []],
  ['a name inside Chinese text', '请问@王伟在吗', [], ['wei']],
])('resolveMentionIds handles %s', (_name, text, pickedIds, expectedIds) => {
  expect(resolveMentionIds(text, USERS, pickedIds)).toEqual(expectedIds);
});
