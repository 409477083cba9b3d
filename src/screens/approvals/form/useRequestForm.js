import {useEffect, useEffectEvent, useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import {useSubmitRequestMutation} from '@api/requestsApi';
import {useForm} from '@hooks/useForm';
import {drafts, saveDraft, selectDraftValues} from '@offline/drafts';
import {
  buildInputValues,
  buildRequestSchema,
  copyRequestValues,
  getDraftId,
  isEmptyValue,
  serializeValues,
} from './requestValues';

/** The form of a new request. It stores every change as a draft until it is submitted. */
export const useRequestForm = ({template, sourceRequest, onSuccess}) => {
  const dispatch = useDispatch();
  const store = useStore();
  const [submitRequest] = useSubmitRequestMutation();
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

  const form = useForm({
    initialValues,
    schema: buildRequestSchema(fields),
    onSubmit: async ({values}, {recordId}) => {
      const request = await submitRequest({
        id: recordId,
        templateId: template.id,
        values: serializeValues(fields, values),
      }).unwrap();
      dispatch(drafts.removeEntry(draftId));
      return request;
    },
    onSuccess,
  });

  const storeDraft = useEffectEvent(values => {
    const hasInput =
      (form.dirty || restoredDraft) &&
      !Object.values(values).every(isEmptyValue);
    dispatch(
      hasInput
        ? saveDraft(draftId, {fields, values})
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
