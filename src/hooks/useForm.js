import {getIn, useFormik} from 'formik';
import {useEffect, useRef} from 'react';
import {isApiError} from '@api/apiErrors';
import {getErrorMessage, getFieldErrorMessage} from '@utils/errorMessages';
import {generateId} from '@utils/identifiers';

/**
 * Formik with the app's conventions: validation starts with the first submit,
 * the server's field errors appear under their fields, and any other failure
 * becomes `formError`. The values are kept in every case.
 *
 * `onSubmit(values, {recordId})` saves, and throws the API error on failure.
 * `recordId` is the client-generated id for a create. It stays the same while
 * the values do, so a retry cannot create a second record. `onSuccess(result)`
 * then runs if the form is still mounted.
 */
export const useForm = ({initialValues, schema, onSubmit, onSuccess}) => {
  const lastAttempt = useRef(null);
  const isMounted = useRef(false);
  const isInFlight = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const showError = (error, values, {setFieldError, setStatus}) => {
    if (!isApiError(error)) {
      console.error('Form submission failed with a non-API error', error);
    }
    const ownFieldErrors = (error.fieldErrors ?? []).filter(
      ({field}) => field !== '' && getIn(values, field) !== undefined,
    );
    for (const fieldError of ownFieldErrors) {
      setFieldError(fieldError.field, getFieldErrorMessage(fieldError));
    }
    if (ownFieldErrors.length === 0) {
      setStatus(getErrorMessage(error));
    }
  };

  const saveValues = async (values, helpers) => {
    if (lastAttempt.current?.values !== values) {
      lastAttempt.current = {values, recordId: generateId(), isSaved: false};
    }
    const attempt = lastAttempt.current;
    helpers.setStatus(undefined);
    try {
      const result = await onSubmit(values, {recordId: attempt.recordId});
      attempt.isSaved = true;
      if (isMounted.current) {
        onSuccess?.(result);
      }
    } catch (error) {
      showError(error, values, helpers);
    }
  };

  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    validateOnBlur: false,
    validateOnChange: false,
    onSubmit: saveValues,
  });

  const setValue = (name, value) =>
    formik.setFieldValue(name, value, formik.submitCount > 0);

  const submitForm = async () => {
    if (!isInFlight.current) {
      isInFlight.current = true;
      await formik.submitForm().finally(() => {
        isInFlight.current = false;
      });
    }
  };

  return {
    ...formik,
    formError: formik.status,
    setValue,
    submitForm,
    /** Returns the `value`, `onChange` and `error` props of an input. */
    bindField: name => ({
      value: getIn(formik.values, name),
      onChange: value => setValue(name, value),
      error: getIn(formik.errors, name),
    }),
    hasSavedValues: () => lastAttempt.current?.isSaved === true,
  };
};
