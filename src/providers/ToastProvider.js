import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from '@components/feedback/Toast';
import {ToastContext, ToastVisibilityContext} from '@hooks/useToast';
import {getErrorMessage} from '@utils/errorMessages';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const ToastProvider = ({children}) => {
  const [toast, setToast] = useState(null);

  const toastControls = useMemo(() => {
    const showToast = (message, {tone = 'success', action} = {}) =>
      setToast({message, tone, action});
    const showErrorToast = error =>
      showToast(getErrorMessage(error), {tone: 'error'});
    return {showToast, showErrorToast};
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const hasShortDuration = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(
      () => setToast(null),
      hasShortDuration ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const dismissingAction = toast?.action && {
    label: toast.action.label,
    onPress: () => {
      setToast(null);
      toast.action.onPress();
    },
  };

  return (
    <ToastContext value={toastControls}>
      <ToastVisibilityContext value={toast !== null}>
        {children}
      </ToastVisibilityContext>
      {toast && <Toast {...toast} action={dismissingAction} />}
    </ToastContext>
  );
};
export default ToastProvider;
