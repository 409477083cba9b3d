import {parseTaskLines} from './parseTaskLines';

const EXPECTED_TITLES = ['Order chairs', '确认布线方案'];

test.each([
  ['Unix line ends', 'Order chairs\n确认布线方案'],
  ['Windows line ends', 'Order chairs\r\n确认布线方案\r\n'],
  ['carriage returns', 'Order chairs\r确认布线方案'],
  ['Unicode line separators', 'Order chairs\u2028确认布线方案'],
  ['blank lines', '\n\nOrder chairs\n \t\n\u3000\n确认布线方案\n\n'],
  ['a byte order mark', '\ufeffOrder chairs\n确认布线方案\u200b'],
  ['a NUL', 'Order chairs\0\n确认布线方案'],
  ['a non-breaking space', 'Order\u00a0chairs\n确认布线方案'],
  ['empty spreadsheet cells', 'Order chairs\t\t\n\t\t\n确认布线方案\t\t'],
  ['a horizontal rule', 'Order chairs\n-----\n确认布线方案'],
  ['Markdown bullets', '- Order chairs\n  * 确认布线方案'],
  ['bullets without a space', '•Order chairs\n-确认布线方案'],
  ['Word bullets', '\uf0b7\tOrder chairs\n\uf0b7\t确认布线方案'],
  ['an empty bullet', '- Order chairs\n-\n- 确认布线方案'],
  ['checkboxes', '- [ ] Order chairs\n☑ 确认布线方案'],
  ['decimal numbering', '1. Order chairs\n200) 确认布线方案'],
  ['outline numbering', '1.1. Order chairs\n1.2.3. 确认布线方案'],
  ['letter numbering', 'a. Order chairs\n(b) 确认布线方案'],
  ['full-width numbering', '１．Order chairs\n（２）确认布线方案'],
  ['enumeration commas', '1、Order chairs\n十二、确认布线方案'],
  ['enclosed numbering', '① Order chairs\n（二）确认布线方案'],
])('gives the same titles with %s', (_description, text) => {
  expect(parseTaskLines(text)).toEqual(EXPECTED_TITLES);
});

test.each([
  '2027 budget',
  '3 quotes for the carpet',
  '1.5x faster search',
  '3.15 消费者日活动',
  '1、2号楼巡检',
  '-5°C storage test',
  '+86 number support',
  '*.pdf upload limit',
  'J. Smith interview',
  '(Draft) seating plan',
  '一月预算',
  '👩‍💻 onboarding',
])('keeps the title "%s" unchanged', title => {
  expect(parseTaskLines(title)).toEqual([title]);
});

test('keeps repeated lines', () => {
  expect(parseTaskLines('Call\nCall')).toEqual(['Call', 'Call']);
});
