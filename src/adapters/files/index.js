import {pickDocuments, pickPhotos, takePhoto} from './picking';
import {clearDownloads, deleteFile, persistFile} from './storage';
import {downloadFile, uploadFile} from './transfers';
import {getLocalSource, getMediaSource, openFile, shareFile} from './viewing';

/** @type {import('../contract').Files} */
export const files = {
  takePhoto,
  pickPhotos,
  pickDocuments,
  persistFile,
  deleteFile,
  clearDownloads,
  uploadFile,
  downloadFile,
  getLocalSource,
  getMediaSource,
  openFile,
  shareFile,
};
