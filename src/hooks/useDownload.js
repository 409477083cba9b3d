import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {downloadFile} from '@api/fileTransfers';
import {useToast} from './useToast';

/**
 * Downloads one file at a time and passes it, as `{uri, name, type}`, to
 * `onDownloaded`. A failure of either shows a toast; unmounting cancels.
 */
export const useDownload = onDownloaded => {
  const dispatch = useDispatch();
  const {showErrorToast} = useToast();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const startDownload = async ({path, name, type, firstByteTimeoutMs}) => {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setProgress(0);
    try {
      const uri = await dispatch(
        downloadFile(
          {path, name},
          {signal, firstByteTimeoutMs, onProgress: setProgress},
        ),
      );
      await onDownloaded({uri, name, type});
    } catch (error) {
      if (!signal.aborted) {
        showErrorToast(error);
      }
    }
    controllerRef.current = null;
    setProgress(null);
  };

  return {
    startDownload,
    cancelDownload: () => controllerRef.current?.abort(),
    isDownloading: progress !== null,
    progress,
  };
};
