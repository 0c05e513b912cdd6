import { getInitials } from './getInitials';

test.each([
  ['Maya Okafor', 'MO'],
  ['  ana  maria de souza ', 'AS'],
  ['Cher', 'C'],
  ['e\u0301mile Zola', 'E\u0301Z'],
  ['Leo (Costa)', 'LC'],
  ['Иван Петров', 'ИП'],
  ['王小明', '王'],
  ['山田 太郎', '山'],
  ['🦊 Lena Berg 🎉', 'LB'],
  ['👩🏽‍🔧', '👩🏽‍🔧'],
  ['🇳🇴', '🇳🇴'],
  ['', '?'],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
