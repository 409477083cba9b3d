import {createContext, useContext} from 'react';

export const ToastContext = createContext(null);

/**
 * Returns `showToast(message, {tone, action})` and `showErrorToast(apiError)`.
 * `tone` is 'success', 'info' or 'error'; `action` is `{label, onPress}`.
 */
export const useToast = () => useContext(ToastContext);

export const ToastVisibilityContext = createContext(false);

export const useIsToastVisible = () => useContext(ToastVisibilityContext);
