import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import {requestsApi} from '@api/requestsApi';
import {useForm} from '@hooks/useForm';
import {drafts, saveDraft, selectDraftValues} from '@offline/drafts';
import {generateId} from '@utils/identifiers';
import {
  buildInputValues,
  buildRequestSchema,
  copyRequestValues,
  getDraftId,
  isEmptyValue,
  serializeValues,
} from './requestFormValues';

/** The form of a new request. It stores every change as a draft until it is submitted. */
export const useRequestForm = ({template, sourceRequest, onSuccess}) => {
  const dispatch = useDispatch();
  const store = useStore();
  const [submitRequest] = requestsApi.endpoints.submitRequest.useMutation();
  const {fields} = template;
  const draftId = getDraftId(template, sourceRequest);

  const buildFormValues = draft => ({
    values: buildInputValues(
      fields,
      draft ?? (sourceRequest && copyRequestValues(sourceRequest)),
    ),
  });
  const [restoredDraft, setRestoredDraft] = useState(() =>
    selectDraftValues(store.getState(), draftId),
  );
  const [initialValues] = useState(() => buildFormValues(restoredDraft));
  // Stored with the draft, so that a retry after a restart creates no duplicate.
  const requestIdRef = useRef(null);

  const form = useForm({
    initialValues,
    schema: buildRequestSchema(fields),
    onSubmit: async ({values}) => {
      const request = await submitRequest({
        id: requestIdRef.current,
        templateId: template.id,
        values: serializeValues(fields, values),
      }).unwrap();
      dispatch(drafts.removeEntry(draftId));
      return request;
    },
    onSuccess,
  });

  const storeDraft = useEffectEvent(values => {
    const requestId = (!form.dirty && restoredDraft?.requestId) || generateId();
    requestIdRef.current = requestId;
    const hasInput =
      (form.dirty || restoredDraft) &&
      !Object.values(values).every(isEmptyValue);
    dispatch(
      hasInput
        ? saveDraft(draftId, {fields, values, requestId})
        : drafts.removeEntry(draftId),
    );
  });
  useEffect(() => {
    storeDraft(form.values.values);
  }, [form.values.values]);

  const discardDraft = () => {
    setRestoredDraft(undefined);
    form.resetForm({values: buildFormValues()});
  };

  return {form, isDraftRestored: restoredDraft !== undefined, discardDraft};
};
