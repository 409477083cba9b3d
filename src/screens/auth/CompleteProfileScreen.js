import Handshake from 'lucide-react-native/icons/handshake';
import {useTranslation} from 'react-i18next';
import {accountApi} from '@api/accountApi';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useForm} from '@hooks/useForm';
import AuthStepScreen from './AuthStepScreen';
import ProfileFields, {PROFILE_SCHEMA} from './ProfileFields';
import SignOutLink from './SignOutLink';

const CompleteProfileScreen = () => {
  const {t} = useTranslation();
  const {company, email} = useCurrentUser();
  const [updateMe] = accountApi.endpoints.updateMe.useMutation();
  const form = useForm({
    initialValues: {userName: '', password: ''},
    schema: PROFILE_SCHEMA,
    onSubmit: ({userName, password}) =>
      updateMe({name: userName, password: password || undefined}).unwrap(),
  });
  return (
    <AuthStepScreen
      icon={Handshake}
      title={t('completeProfile.title')}
      message={t('completeProfile.message', {company: company.name, email})}
      exitButton={<SignOutLink />}
      form={form}
      submitLabel={t('signIn.continue')}>
      <ProfileFields form={form} />
    </AuthStepScreen>
  );
};
export default CompleteProfileScreen;
