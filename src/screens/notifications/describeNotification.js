import {joinDetails} from '@utils/text';

const summarizeReminder = (t, {recordCount, overdueCount}) =>
  joinDetails(
    [
      ['notifications.dueToday', recordCount - overdueCount],
      ['notifications.overdue', overdueCount],
    ]
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(key, {count})),
  );

const summarizeTarget = (t, {targetTitle, submitterName, recordCount}) => {
  const title = joinDetails([targetTitle, submitterName]);
  return recordCount === 1
    ? title
    : t('notifications.titleAndMore', {
        title,
        otherCount: recordCount - 1,
      });
};

/**
 * Returns what happened (`headline`) and what it concerns (`summary`).
 * @param {import('@api/generated/schema').NotificationResponse} notification
 */
export const describeNotification = (t, notification) => ({
  headline: t(`notifications.kinds.${notification.kind}`, {
    name: notification.actorName,
    count: notification.recordCount,
  }),
  summary:
    notification.kind === 'dailyReminder'
      ? summarizeReminder(t, notification)
      : summarizeTarget(t, notification),
});
