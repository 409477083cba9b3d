import UserRound from 'lucide-react-native/icons/user-round';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import PasswordField from '@components/inputs/PasswordField';
import TextField from '@components/inputs/TextField';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {
  MIN_PASSWORD_LENGTH,
  OPTIONAL_PASSWORD_SCHEMA,
  USER_NAME_SCHEMA,
} from '@utils/accountValidation';

export const PROFILE_SCHEMA = object({
  userName: USER_NAME_SCHEMA,
  password: OPTIONAL_PASSWORD_SCHEMA,
});

/** The name of a new user, and a password unless the account has one. */
const ProfileFields = ({form, nameInputRef}) => {
  const {t} = useTranslation();
  const {hasPassword} = useCurrentUser();
  const passwordInputRef = useRef(null);
  return (
    <>
      <TextField
        ref={nameInputRef}
        label={t('profile.yourName')}
        placeholder={t('profile.namePlaceholder')}
        icon={UserRound}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint={hasPassword ? 'done' : 'next'}
        onSubmitEditing={() => passwordInputRef.current?.focus()}
        {...form.bindField('userName')}
      />
      {!hasPassword && (
        <PasswordField
          isNew
          ref={passwordInputRef}
          labelDetail={t('common.optional')}
          hint={t('password.optionalHint', {minLength: MIN_PASSWORD_LENGTH})}
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
          {...form.bindField('password')}
        />
      )}
    </>
  );
};
export default ProfileFields;
