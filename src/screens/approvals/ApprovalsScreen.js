import {useTranslation} from 'react-i18next';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';

const ApprovalsScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('tabs.approvals')} leading="none" />} />
  );
};
export default ApprovalsScreen;
