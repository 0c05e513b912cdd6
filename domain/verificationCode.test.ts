import { findVerificationCode } from './verificationCode';

test.each([
  '042917',
  ' 042 917\n',
  '042-917',
  '０４２９１７',
  '042917 is your Intray code',
  'It works for 10 minutes: 042917.',
])('finds the code in %j', text => {
  expect(findVerificationCode(text)).toBe('042917');
});

test.each(['', '04291', '0429170', 'no digits'])('finds no code in %j', text => {
  expect(findVerificationCode(text)).toBeNull();
});
