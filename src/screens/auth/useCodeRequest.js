import {useSelector} from 'react-redux';
import {accountApi} from '@api/accountApi';
import {selectLocale} from '@redux/slices/settingsSlice';
import {normalizeEmail} from '@utils/accountValidation';

/** Returns `requestCode(emailText)`, which resolves to the normalized address. */
export const useCodeRequest = () => {
  const locale = useSelector(selectLocale);
  const [requestCode] = accountApi.endpoints.requestCode.useMutation();
  return async emailText => {
    const email = normalizeEmail(emailText);
    await requestCode({email, locale}).unwrap();
    return email;
  };
};
