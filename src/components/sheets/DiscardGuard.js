import {useNavigation, usePreventRemove} from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

/** Asks before its screen closes with unsaved changes in `form`. */
const DiscardGuard = ({form, isEnabled = true}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isEnabled && form.dirty, ({data: {action}}) => {
    if (form.hasSavedValues()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmSheet
        isDestructive
        needsConnection={false}
        icon={PencilOff}
        title={t('forms.discard.title')}
        message={t('forms.discard.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('forms.discard.keepEditing')}
        onSuccess={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};
export default DiscardGuard;
