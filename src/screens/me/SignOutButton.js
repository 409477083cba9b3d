import LogOut from 'lucide-react-native/icons/log-out';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {signOut} from '@api/accountApi';
import Button from '@components/buttons/Button';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useSheet} from '@hooks/useSheet';
import {selectUnsentCount} from '@offline/unsentChanges';

const SignOutButton = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const {sheetName, openSheet, closeSheet} = useSheet();
  return (
    <>
      <Button
        label={t('signOut.action')}
        variant="dangerOutline"
        onPress={() => openSheet('confirm')}
      />
      {sheetName === 'confirm' && (
        <ConfirmSheet
          isDestructive
          needsConnection={false}
          icon={LogOut}
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t(
            unsentCount > 0 ? 'signOut.anyway' : 'signOut.action',
          )}
          onSuccess={() => dispatch(signOut())}
          onClose={closeSheet}>
          {unsentCount > 0 && (
            <Notice
              variant="amber"
              message={t('signOut.unsentWarning', {count: unsentCount})}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
};
export default SignOutButton;
