import MailCheck from 'lucide-react-native/icons/mail-check';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {accountApi, startSession} from '@api/accountApi';
import {useForm} from '@hooks/useForm';
import {selectLocale} from '@redux/slices/settingsSlice';
import AuthStepScreen from './AuthStepScreen';
import CodeBoxes from './CodeBoxes';
import {CODE_LENGTH} from './codeInput';
import ResendCodeButton from './ResendCodeButton';

/** @param {{route: {params: {email: string, purpose: 'signIn' | 'passwordReset'}}}} props */
const VerifyCodeScreen = ({route}) => {
  const {email, purpose} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const locale = useSelector(selectLocale);
  const [signInWithCode] = accountApi.endpoints.signInWithCode.useMutation();
  const isResettingPassword = purpose === 'passwordReset';

  const form = useForm({
    initialValues: {code: ''},
    onSubmit: ({code}) => signInWithCode({email, code, locale}).unwrap(),
    onSuccess: response =>
      dispatch(startSession(response, {isResettingPassword})),
  });

  const changeCode = async code => {
    if (code === form.values.code) {
      return;
    }
    await form.setValue('code', code);
    if (code.length === CODE_LENGTH) {
      form.submitForm();
    }
  };

  return (
    <AuthStepScreen
      icon={MailCheck}
      title={t('verifyCode.title')}
      message={t('verifyCode.message', {email})}
      form={form}
      submitLabel={t('signIn.continue')}
      isSubmitDisabled={form.values.code.length < CODE_LENGTH}>
      <CodeBoxes {...form.bindField('code')} onChange={changeCode} />
      <ResendCodeButton email={email} onSent={() => form.resetForm()} />
    </AuthStepScreen>
  );
};
export default VerifyCodeScreen;
