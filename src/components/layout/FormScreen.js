import {useNavigation, usePreventRemove} from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import SubmitButton from '@components/buttons/SubmitButton';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import Footer from './Footer';
import Header from './Header';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

/**
 * A full-screen form with a pinned submit button. It asks before it discards
 * changes, and then calls `onDiscard`. A form that stores its own draft turns
 * `confirmsDiscard` off. Other props go to `SubmitButton`.
 */
const FormScreen = ({
  title,
  form,
  headerActions,
  confirmsDiscard = true,
  onDiscard,
  children,
  ...submitProps
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(confirmsDiscard && form.dirty, ({data: {action}}) => {
    if (form.hasSavedValues()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    <Screen
      background="surface"
      hasSyncBanners={false}
      header={<Header title={title} leading="close" actions={headerActions} />}
      footer={
        <Footer>
          <SubmitButton form={form} hasErrorSummary {...submitProps} />
        </Footer>
      }>
      <ScrollContent>{children}</ScrollContent>
      {blockedAction && (
        <ConfirmSheet
          isDestructive
          needsConnection={false}
          icon={PencilOff}
          title={t('forms.discard.title')}
          message={t('forms.discard.message')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('forms.discard.keepEditing')}
          onConfirm={onDiscard}
          onSuccess={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
};
export default FormScreen;
