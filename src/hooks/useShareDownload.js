import {EXPORT_TIMEOUT_MS} from '@utils/transfers';
import {useAdapters} from './useAdapters';
import {useDownload} from './useDownload';

const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/**
 * Returns `shareDownload({path, name})`, which downloads the spreadsheet at an
 * API `path`, including its query string, and opens the system share sheet.
 */
export const useShareDownload = () => {
  const {files} = useAdapters();
  const {startDownload, isDownloading} = useDownload(files.shareFile);
  const shareDownload = ({path, name}) =>
    startDownload({
      path,
      name,
      type: XLSX_CONTENT_TYPE,
      firstByteTimeoutMs: EXPORT_TIMEOUT_MS,
    });
  return {shareDownload, isDownloading};
};
