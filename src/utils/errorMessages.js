import {t} from 'i18next';

/** A `code` from the server's validation library has no message of its own. */
export const getFieldErrorMessage = ({code}) =>
  t([`errors.${code}`, 'errors.invalid_input']);

/** Translates an API error, by its first field error if it has one. */
export const getErrorMessage = error =>
  error.fieldErrors?.length
    ? getFieldErrorMessage(error.fieldErrors[0])
    : t([`errors.${error.code}`, 'errors.unknown']);
