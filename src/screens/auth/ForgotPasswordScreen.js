import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useForm} from '@hooks/useForm';
import {ROUTES} from '@navigation/routeNames';
import {EMAIL_SCHEMA} from '@utils/accountValidation';
import AuthStepScreen from './AuthStepScreen';
import EmailField from './EmailField';
import {useCodeRequest} from './useCodeRequest';

const SCHEMA = object({email: EMAIL_SCHEMA});

const ForgotPasswordScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const requestCode = useCodeRequest();
  const form = useForm({
    initialValues: {email: route.params.email},
    schema: SCHEMA,
    onSubmit: ({email}) => requestCode(email),
    onSuccess: email =>
      navigation.navigate(ROUTES.verifyCode, {email, purpose: 'passwordReset'}),
  });
  return (
    <AuthStepScreen
      icon={KeyRound}
      title={t('forgotPassword.title')}
      message={t('forgotPassword.message')}
      form={form}
      submitLabel={t('signIn.sendCode')}>
      <EmailField
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...form.bindField('email')}
      />
    </AuthStepScreen>
  );
};
export default ForgotPasswordScreen;
