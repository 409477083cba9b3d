import {
  filterPresentMentions,
  findTypedAtSign,
  insertMention,
  splitByMentions,
} from './mentions';

const buildMentions = names => names.map(name => ({id: `id-${name}`, name}));

test.each([
  ['@Lin Mei please check', ['Lin Mei'], ['@Lin Mei']],
  ['请@王芳确认', ['王芳'], ['@王芳']],
  ['@Li Na and @Li', ['Li', 'Li Na'], ['@Li Na', '@Li']],
  ['@Linda', ['Li'], []],
  ['@Sun (Sales) hello', ['Sun (Sales)'], ['@Sun (Sales)']],
  ['@Lin Mei', [], []],
])('splitByMentions of %j with %j marks %j', (text, names, expected) => {
  const segments = splitByMentions(text, buildMentions(names));

  expect(
    segments.filter(({isMention}) => isMention).map(segment => segment.text),
  ).toEqual(expected);
  expect(segments.map(segment => segment.text).join('')).toBe(text);
});

test('a mention whose name was deleted from the text is dropped', () => {
  const mentions = buildMentions(['Lin Mei', 'Chen Jie']);

  expect(filterPresentMentions('@Lin Mei @Chen', mentions)).toEqual([
    mentions[0],
  ]);
});

test.each([
  ['', '@', 0],
  ['Ask  today', 'Ask @ today', 4],
  ['请', '请＠', 1],
  ['lin.mei', 'lin.mei@', null],
  ['Ask @L', 'Ask @', null],
  ['', 'Pasted @', null],
])('findTypedAtSign from %j to %j is %j', (previousText, text, expected) => {
  expect(findTypedAtSign(previousText, text)).toBe(expected);
});

test.each([
  ['Ask @ today', {start: 4, end: 5}, 'Ask @Lin Mei today'],
  ['Thanks', {start: 6, end: 6}, 'Thanks @Lin Mei '],
])('insertMention into %j at %j gives %j', (text, range, expected) => {
  const mentions = buildMentions(['Lin Mei']);

  expect(insertMention({text, mentions: []}, range, mentions[0])).toEqual({
    text: expected,
    mentions,
  });
});
