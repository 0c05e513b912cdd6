import { getNetworkPrefix, parseClientIp } from './clientIp';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['forged, 198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['', null],
  [undefined, null],
])('the client IP of the header %j is %j', (header, expected) => {
  expect(parseClientIp(header)).toBe(expected);
});

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
  ['2001:db8:1:2::d', '2001:db8:1:2'],
])('the network prefix of %s is %s', (ip, expected) => {
  expect(getNetworkPrefix(ip)).toBe(expected);
});
