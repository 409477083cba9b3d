import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {accountApi} from '@api/accountApi';
import Notice from '@components/feedback/Notice';
import PasswordField from '@components/inputs/PasswordField';
import FormScreen from '@components/layout/FormScreen';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useForm} from '@hooks/useForm';
import {useToast} from '@hooks/useToast';
import {NEW_PASSWORD_SCHEMA} from '@utils/accountValidation';
import {buildMessage} from '@utils/validation';

const FIRST_PASSWORD_SCHEMA = object({password: NEW_PASSWORD_SCHEMA});
const PASSWORD_CHANGE_SCHEMA = FIRST_PASSWORD_SCHEMA.shape({
  currentPassword: string().required(buildMessage('password.currentRequired')),
});

const ChangePasswordScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  // Fixed at mount, so that saving a first password does not change the form.
  const [hasPassword] = useState(useCurrentUser().hasPassword);
  const newPasswordInputRef = useRef(null);
  const [updateMe] = accountApi.endpoints.updateMe.useMutation();
  const form = useForm({
    initialValues: {currentPassword: '', password: ''},
    schema: hasPassword ? PASSWORD_CHANGE_SCHEMA : FIRST_PASSWORD_SCHEMA,
    onSubmit: values => updateMe(values).unwrap(),
    onSuccess: () => {
      showToast(t('password.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={t(hasPassword ? 'password.changeTitle' : 'password.setTitle')}
      form={form}
      hasErrorSummary={false}
      submitLabel={t('password.save')}>
      {hasPassword && (
        <PasswordField
          autoFocus
          label={t('password.current')}
          hint={t('password.currentHint')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordInputRef.current.focus()}
          {...form.bindField('currentPassword')}
        />
      )}
      <PasswordField
        isNew
        ref={newPasswordInputRef}
        autoFocus={!hasPassword}
        label={t('password.new')}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...form.bindField('password')}
      />
      <Notice message={t('password.signsOutOthers')} />
    </FormScreen>
  );
};
export default ChangePasswordScreen;
