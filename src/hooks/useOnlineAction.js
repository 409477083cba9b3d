import {useTranslation} from 'react-i18next';
import {useIsOffline} from './useIsOffline';
import {useToast} from './useToast';

/**
 * Returns `runAction(action, successMessage)` for a one-tap write that needs a
 * connection. It reports the outcome in a toast and resolves to whether
 * `action` succeeded.
 */
export const useOnlineAction = () => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {showToast, showErrorToast} = useToast();

  return async (action, successMessage) => {
    if (isOffline) {
      showToast(t('offline.needsConnection'), {tone: 'info'});
      return false;
    }
    try {
      await action();
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    if (successMessage) {
      showToast(successMessage);
    }
    return true;
  };
};
