import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {object} from 'yup';
import {accountApi} from '@api/accountApi';
import LinkButton from '@components/buttons/LinkButton';
import PasswordField from '@components/inputs/PasswordField';
import {useForm} from '@hooks/useForm';
import {useToast} from '@hooks/useToast';
import {passwordResetEnded} from '@redux/slices/sessionSlice';
import {NEW_PASSWORD_SCHEMA} from '@utils/accountValidation';
import AuthStepScreen from './AuthStepScreen';

const SCHEMA = object({password: NEW_PASSWORD_SCHEMA});

const ResetPasswordScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {showToast} = useToast();
  const [updateMe] = accountApi.endpoints.updateMe.useMutation();
  const endReset = () => dispatch(passwordResetEnded());
  const form = useForm({
    initialValues: {password: ''},
    schema: SCHEMA,
    onSubmit: values => updateMe(values).unwrap(),
    onSuccess: () => {
      showToast(t('password.saved'));
      endReset();
    },
  });
  return (
    <AuthStepScreen
      icon={KeyRound}
      title={t('forgotPassword.resetTitle')}
      message={t('password.signsOutOthers')}
      exitButton={
        <LinkButton label={t('forgotPassword.skip')} onPress={endReset} />
      }
      form={form}
      submitLabel={t('password.save')}>
      <PasswordField
        isNew
        autoFocus
        label={t('password.new')}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...form.bindField('password')}
      />
    </AuthStepScreen>
  );
};
export default ResetPasswordScreen;
