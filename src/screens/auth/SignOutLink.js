import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {signOut} from '@api/accountApi';
import LinkButton from '@components/buttons/LinkButton';

const SignOutLink = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <LinkButton
      label={t('signOut.action')}
      onPress={() => dispatch(signOut())}
    />
  );
};
export default SignOutLink;
