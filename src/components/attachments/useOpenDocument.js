import {getMediaPath} from '@api/fileTransfers';
import {useAdapters} from '@hooks/useAdapters';
import {useDownload} from '@hooks/useDownload';

/**
 * Downloads an uploaded attachment and opens it in the system viewer.
 * `toggleDownload` starts that, or cancels it while it runs.
 */
export const useOpenDocument = ({key, name, contentType}) => {
  const {files} = useAdapters();
  const {startDownload, cancelDownload, isDownloading, progress} = useDownload(
    files.openFile,
  );
  const toggleDownload = () =>
    isDownloading
      ? cancelDownload()
      : startDownload({path: getMediaPath(key), name, type: contentType});
  return {toggleDownload, isDownloading, progress};
};
