import {useTranslation} from 'react-i18next';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';

const MeScreen = () => {
  const {t} = useTranslation();
  return <Screen header={<Header title={t('tabs.me')} leading="none" />} />;
};
export default MeScreen;
