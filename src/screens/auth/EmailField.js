import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';
import TextField from '@components/inputs/TextField';

const EmailField = fieldProps => {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('signIn.email')}
      placeholder="name@company.com"
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...fieldProps}
    />
  );
};
export default EmailField;
