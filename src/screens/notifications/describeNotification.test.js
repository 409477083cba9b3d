import {buildNotification} from '@testing/builders/notifications';
import {i18n} from '@translations/i18n';
import openApiDocument from '../../../server/openapi.json';
import {describeNotification} from './describeNotification';
import {KIND_ICONS} from './notificationIcons';

const t = i18n.getFixedT('en');

test.each(openApiDocument.components.schemas.NotificationKind.enum)(
  'kind %s has a headline and an icon',
  kind => {
    const {headline} = describeNotification(t, buildNotification({kind}));

    expect(headline).not.toContain('notifications.kinds');
    expect(KIND_ICONS).toHaveProperty(kind);
  },
);

test('a request names its submitter', () => {
  const notification = buildNotification({
    targetTitle: 'Leave',
    submitterName: 'Chen Jie',
  });

  expect(describeNotification(t, notification).summary).toBe(
    'Leave · Chen Jie',
  );
});

test('a bulk change names its count and its first record', () => {
  expect(describeNotification(t, buildNotification({recordCount: 60}))).toEqual(
    {
      headline: 'Zhou Wen assigned you 60 tasks',
      summary: 'Order chairs and 59 more',
    },
  );
});

test.each([
  [3, 1, '2 tasks due today · 1 task overdue'],
  [1, 0, '1 task due today'],
  [2, 2, '2 tasks overdue'],
])(
  'a reminder of %i tasks with %i overdue reads "%s"',
  (recordCount, overdueCount, expectedSummary) => {
    const notification = buildNotification({
      kind: 'dailyReminder',
      recordCount,
      overdueCount,
    });

    expect(describeNotification(t, notification).summary).toBe(expectedSummary);
  },
);
