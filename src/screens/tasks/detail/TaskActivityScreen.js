import {useTranslation} from 'react-i18next';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';
import ActivityList from '@components/lists/ActivityList';

const TaskActivityScreen = ({route}) => {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('tasks.activity')} />}>
      <ActivityList taskId={route.params.taskId} />
    </Screen>
  );
};
export default TaskActivityScreen;
