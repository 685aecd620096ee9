import { getInitials } from '@/utils/initials';

test.each([
  ['Mei Chen', 'MC'],
  ['nguyễn thị ánh', 'NÁ'],
  ["O'Brien", 'O'],
  ['  (Sam)  Lee ', 'SL'],
  ['李 明', '李'],
  ['काव्य शर्मा', 'का'],
  ['김지우', '김'],
  ['เอกชัย ใจดี', 'เอ'],
  ['🙂', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
