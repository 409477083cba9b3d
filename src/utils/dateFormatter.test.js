import {i18n} from '@translations/i18n';
import {createDateFormatter} from './dateFormatter';

const createFormatter = ({locale = 'en', timezone = 'Asia/Shanghai'} = {}) =>
  createDateFormatter({
    t: i18n.getFixedT(locale),
    locale,
    timezone,
    today: '2027-01-22',
  });

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'a date-only value keeps its day in %s',
  timezone => {
    expect(createFormatter({timezone}).formatDate('2027-03-12')).toBe('12 Mar');
  },
);

test('a date in another year shows its year', () => {
  expect(createFormatter().formatDate('2026-12-25')).toBe('25 Dec 2026');
});

test('a long date in Chinese names the weekday', () => {
  expect(createFormatter({locale: 'zh'}).formatLongDate('2027-01-22')).toBe(
    '1月22日 星期五',
  );
});

test("an instant shows in the company's timezone", () => {
  expect(createFormatter().formatDateTime('2027-01-21T16:30:00Z')).toBe(
    'Today 00:30',
  );
});

test.each([
  ['2027-01-22T01:20:00Z', '09:20'],
  ['2027-01-21T01:20:00Z', 'Yesterday'],
  ['2027-01-19T01:20:00Z', '19 Jan'],
])('the timestamp %s shows as %s', (instant, expectedText) => {
  expect(createFormatter().formatTimestamp(instant)).toBe(expectedText);
});
