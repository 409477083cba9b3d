import {useTranslation} from 'react-i18next';
import Badge from '@components/primitives/Badge';

const DUE_SOON_DAYS = 7;

const describeUrgency = (
  t,
  {status, progressPercent, overdueCount, daysUntilDue},
) => {
  if (status === 'archived') {
    return {variant: 'grey', label: t('projects.statuses.archived')};
  }
  if (progressPercent === 100) {
    return {variant: 'green', label: t('projects.badges.complete')};
  }
  if (overdueCount > 0) {
    return {
      variant: 'red',
      label: t('projects.overdueCount', {count: overdueCount}),
    };
  }
  if (daysUntilDue === null || daysUntilDue > DUE_SOON_DAYS) {
    return null;
  }
  if (daysUntilDue < 0) {
    return {
      variant: 'red',
      label: t('projects.badges.daysLate', {count: -daysUntilDue}),
    };
  }
  return {
    variant: 'amber',
    label:
      daysUntilDue === 0
        ? t('projects.badges.dueToday')
        : t('projects.badges.daysLeft', {count: daysUntilDue}),
  };
};

/**
 * The most urgent fact about a project, if there is one.
 * @param {{project: import('@api/generated/schema').ProjectSummary}} props
 */
const ProjectBadge = ({project}) => {
  const {t} = useTranslation();
  const urgency = describeUrgency(t, project);
  return urgency && <Badge {...urgency} />;
};
export default ProjectBadge;
