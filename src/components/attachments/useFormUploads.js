import {useEffect, useEffectEvent, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {downloadFile, getMediaPath, uploadMedia} from '@api/fileTransfers';
import {selectIsConnected} from '@redux/slices/connectivitySlice';

const uploadAttachment = (attachment, options) => async dispatch => {
  const {sourceKey, name} = attachment;
  const localUri = sourceKey
    ? await dispatch(
        downloadFile(
          {path: getMediaPath(sourceKey), name},
          {signal: options.signal},
        ),
      )
    : attachment.localUri;
  return dispatch(uploadMedia({...attachment, localUri}, options));
};

/**
 * Uploads a form's `attachments` that have no key, one at a time, and calls
 * `onUploaded(id, key)`. Removing an attachment cancels its upload, and
 * reconnecting retries the failed ones.
 */
export const useFormUploads = (attachments, onUploaded) => {
  const dispatch = useDispatch();
  const isConnected = useSelector(selectIsConnected);
  const [errorsById, setErrorsById] = useState({});
  const [progress, setProgress] = useState(0);
  const nextAttachment = attachments.find(
    ({id, key}) => !key && !errorsById[id],
  );
  const activeId = isConnected ? nextAttachment?.id : undefined;

  const setError = (id, error) =>
    setErrorsById(errors => ({...errors, [id]: error}));
  const reportUploaded = useEffectEvent(onUploaded);
  const uploadNextAttachment = useEffectEvent(async signal => {
    setProgress(0);
    try {
      const options = {signal, onProgress: setProgress};
      reportUploaded(
        activeId,
        await dispatch(uploadAttachment(nextAttachment, options)),
      );
    } catch (error) {
      if (!signal.aborted) {
        setError(activeId, error);
      }
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    if (activeId) {
      uploadNextAttachment(controller.signal);
    }
    return () => controller.abort();
  }, [activeId]);

  useEffect(() => setErrorsById({}), [isConnected]);

  return {
    isConnected,
    getError: id => errorsById[id],
    getProgress: id => (id === activeId ? progress : 0),
    retryUpload: id => setError(id, undefined),
  };
};
