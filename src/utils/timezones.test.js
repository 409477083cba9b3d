import {i18n} from '@translations/i18n';
import {searchTimezones} from './timezones';

const searchIds = (query, selectedTimezone = 'Asia/Shanghai') =>
  searchTimezones(i18n.getFixedT('zh'), query, selectedTimezone).map(
    timezone => timezone.id,
  );

test('lists the selected zone first, also without a translated name', () => {
  expect(searchIds('', 'Europe/Lisbon').slice(0, 2)).toEqual([
    'Europe/Lisbon',
    'Asia/Shanghai',
  ]);
});

test.each([
  ['北京', 'Asia/Shanghai'],
  ['new york', 'America/New_York'],
  ['Lisbon', 'Europe/Lisbon'],
  ['+05:45', 'Asia/Kathmandu'],
])('query %j finds %s', (query, expectedTimezone) => {
  expect(searchIds(query)).toEqual([expectedTimezone]);
});
