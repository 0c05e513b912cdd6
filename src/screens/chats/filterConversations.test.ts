import { createItem } from '../../../test/support/factories';
import { searchConversations } from './filterConversations';

const CONVERSATIONS = [
  {
    item: createItem({ number: 14, title: 'Café roof' }),
    lastMessage: { authorId: 'user-2', preview: 'The spare is in 上海仓库' },
    draftPreview: null,
  },
  { item: createItem({ number: 2, title: 'Forklift' }), lastMessage: null, draftPreview: 'Monday' },
];

test.each([
  ['  ', ['OPS-14', 'OPS-2']],
  ['CAFE', ['OPS-14']],
  ['ops 14', ['OPS-14']],
  ['lena spare', ['OPS-14']],
  ['上海', ['OPS-14']],
  ['monday', ['OPS-2']],
  ['null', []],
])('searching chats for %j finds %j', (searchText, expectedKeys) => {
  const matches = searchConversations(CONVERSATIONS, searchText, () => 'Lena Berg');
  expect(matches.map(({ item }) => item.key)).toEqual(expectedKeys);
});
