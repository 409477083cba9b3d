import {useTranslation} from 'react-i18next';
import {useDateFormatter} from '@hooks/useDateFormatter';

/** @param {import('@api/generated/schema').ProjectSummary} project */
export const useProjectLabels = ({doneCount, taskCount, dueDate}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  return {
    progressLabel:
      taskCount === 0
        ? t('projects.noTasks')
        : t('projects.doneCount', {doneCount, taskCount}),
    dueDateLabel: dueDate
      ? t('projects.dueOn', {date: formatDate(dueDate)})
      : t('projects.noDueDate'),
  };
};
