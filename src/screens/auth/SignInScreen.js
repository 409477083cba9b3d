import {useTranslation} from 'react-i18next';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';

const SignInScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('common.appName')} leading="none" />} />
  );
};
export default SignInScreen;
