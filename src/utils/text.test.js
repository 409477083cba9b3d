import {countCharacters, getInitials} from './text';

test.each([
  ['Lin Mei', 'LM'],
  ['Mary Anne Smith', 'MS'],
  ['xu.jing', 'XJ'],
  ['Emma', 'EM'],
  ['林梅', '林梅'],
  ['欧阳娜娜', '娜娜'],
  ['王芳 (Fang)', '王芳'],
])('the initials of %s are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('counts code points after trimming', () => {
  expect(countCharacters('  𠮷田 👍 ')).toBe(4);
});
