import { getInitials } from './initials';

test.each([
  ['Rex', 'R'],
  ['  ana maría  álvarez ', 'AÁ'],
  ['Иван Петров', 'ИП'],
  ['𠮷田 花', '𠮷花'],
  ['🐶 (Luna)', 'L'],
  ['🐶', ''],
])('abbreviates %j as %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
