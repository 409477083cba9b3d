import {useTranslation} from 'react-i18next';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';

const TasksScreen = () => {
  const {t} = useTranslation();
  return <Screen header={<Header title={t('tabs.tasks')} leading="none" />} />;
};
export default TasksScreen;
