import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import OfflineNotice from '@components/feedback/OfflineNotice';
import {useIsOffline} from '@hooks/useIsOffline';
import {useVoiceOverAnnouncement} from '@hooks/useVoiceOverAnnouncement';
import Button from './Button';

/**
 * Submits a `useForm` form, under that form's error. Offline it is disabled
 * with an explanation, unless `needsConnection` is false. `hasErrorSummary`
 * points to field errors that may be scrolled out of view.
 */
const SubmitButton = ({
  form,
  submitLabel,
  submitVariant,
  isSubmitDisabled = false,
  needsConnection = true,
  offlineMessage,
  hasErrorSummary = false,
}) => {
  const {t} = useTranslation();
  const isBlocked = useIsOffline() && needsConnection;
  const hasFieldErrors = Object.keys(form.errors).length > 0;
  const errorMessage =
    hasErrorSummary && hasFieldErrors ? t('forms.checkFields') : form.formError;
  useVoiceOverAnnouncement(form.formError);
  return (
    <>
      {isBlocked ? (
        <OfflineNotice message={offlineMessage} />
      ) : (
        <Notice variant="red" message={errorMessage} />
      )}
      <Button
        label={submitLabel ?? t('common.save')}
        variant={submitVariant}
        isBusy={form.isSubmitting}
        isDisabled={isBlocked || isSubmitDisabled}
        onPress={form.submitForm}
      />
    </>
  );
};
export default SubmitButton;
