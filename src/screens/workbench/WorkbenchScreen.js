import {useTranslation} from 'react-i18next';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';

const WorkbenchScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('tabs.workbench')} leading="none" />} />
  );
};
export default WorkbenchScreen;
