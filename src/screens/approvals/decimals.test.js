import {
  formatDecimal,
  getAmbiguousReadings,
  isWithinPrecision,
  parseDecimal,
} from './decimals';

test.each([
  ['0.1', '0.1'],
  ['1,280.50', '1280.50'],
  ['１，２８０．５０', '1280.50'],
  ['12。5', '12.5'],
  ['1\u00a0280', '1280'],
  [' ￥18,400 ', '18400'],
  ['860 元', '860'],
  ['.5', '0.5'],
  ['007.', '7'],
  ['－3', '-3'],
])('parseDecimal reads %j as %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', '-', 'ten', '1e3', '1.2.3', '1,28', '1.280,50', '12 34'])(
  'parseDecimal rejects %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test.each([
  ['1,28', ['1.28', '128']],
  ['0，128', ['0.128', '128']],
  ['1,280', []],
  ['ten', []],
])('getAmbiguousReadings of %j returns %j', (text, expected) => {
  expect(getAmbiguousReadings(text)).toEqual(expected);
});

test.each([
  ['-999999999999999.999999', true],
  ['1000000000000000', false],
  ['0.1234567', false],
])('isWithinPrecision of %j is %j', (decimal, expected) => {
  expect(isWithinPrecision(decimal)).toBe(expected);
});

test.each([
  ['1280.50', '1,280.50'],
  ['-123456.123456', '-123,456.123456'],
  ['999', '999'],
])('formatDecimal shows %j as %j', (decimal, expected) => {
  expect(formatDecimal(decimal)).toBe(expected);
});
