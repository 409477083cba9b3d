import {generateId} from './identifiers';

/**
 * An attachment in a form. A saved one is the API's `Attachment`. A new one has
 * an `id` and a source, and gets its `key` when its upload ends.
 *
 * @typedef {object} FormAttachment
 * @property {string} name
 * @property {number} size
 * @property {string} contentType
 * @property {boolean} isImage
 * @property {string} [key]
 * @property {string} [id]
 * @property {string} [localUri] The source of a picked file.
 * @property {string} [sourceKey] The source of a copy from another record.
 */

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_ATTACHMENT_COUNT = 9;
export const MAX_ATTACHMENT_SIZE = 20 * MEGABYTE;

const PHOTO_ENCODING = {maxEdge: 2560, quality: 0.85};
// The formats that cameras write, and that carry location metadata.
const CAMERA_CONTENT_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

export const getAttachmentKeys = attachments =>
  attachments.map(attachment => attachment.key).filter(Boolean);

export const hasUnsentAttachments = attachments =>
  attachments.some(attachment => !attachment.key);

/** A key belongs to one record, so a copy is uploaded again. */
export const copyAttachments = attachments =>
  attachments.map(({key, ...attachment}) => ({
    ...attachment,
    id: generateId(),
    sourceKey: key,
  }));

const getJpegName = name =>
  /\.jpe?g$/i.test(name) ? name : `${name.replace(/\.\w{1,5}$/, '')}.jpg`;

/**
 * Converts a picked `file`. A photo becomes an upright JPEG without metadata,
 * also when it was picked as a document.
 *
 * @param {import('@adapters/contract').Images} images
 * @returns {Promise<FormAttachment>}
 */
export const prepareAttachment = async (images, file, {isPhoto}) => {
  const isImage = isPhoto || CAMERA_CONTENT_TYPES.includes(file.type);
  const {uri, size} = isImage
    ? await images.encodeJpeg(file.uri, PHOTO_ENCODING)
    : file;
  return {
    id: generateId(),
    localUri: uri,
    name: isImage ? getJpegName(file.name) : file.name,
    size,
    contentType: isImage ? 'image/jpeg' : file.type,
    isImage,
  };
};

/** "312 KB" or "2.4 MB" */
export const formatFileSize = size =>
  size < 1000 * KILOBYTE
    ? `${Math.ceil(size / KILOBYTE)} KB`
    : `${Number((size / MEGABYTE).toFixed(1))} MB`;
