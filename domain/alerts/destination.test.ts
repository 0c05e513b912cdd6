import { parseAlertDestination, parseLinkDestination } from './destination';

test.each([
  undefined,
  null,
  'OPS-1',
  {},
  { screen: 'Members' },
  { screen: 'Item' },
  { screen: 'Item', itemId: 7 },
  { screen: 'Item', itemId: 'item-1/chatMessages' },
  { screen: 'Item', itemId: 'item-1', tab: 'history' },
])('the payload %j has no destination', payload => {
  expect(parseAlertDestination(payload)).toBeNull();
});

test('a link opens its item and tab', () => {
  expect(parseLinkDestination('intray://item/ops-14?tab=chat')).toEqual({
    screen: 'ItemLink',
    itemKey: 'OPS-14',
    tab: 'chat',
  });
});
