import {t} from 'i18next';
import {mixed, object} from 'yup';
import {MAX_DESCRIPTION_LENGTH} from '@constants/limits';
import {
  copyAttachments,
  getAttachmentKeys,
  hasUnsentAttachments,
} from '@utils/attachments';
import {countCharacters} from '@utils/text';
import {
  formatDecimal,
  getAmbiguousReadings,
  isWithinPrecision,
  MAX_DECIMAL_PLACES,
  MAX_INTEGER_DIGITS,
  parseDecimal,
} from '../decimals';

const getNumberError = text => {
  const readings = getAmbiguousReadings(text).map(formatDecimal);
  if (readings.length > 0) {
    return t('approvals.validation.ambiguousNumber', {
      first: readings[0],
      second: readings[1],
    });
  }
  const decimal = parseDecimal(text);
  if (decimal === null) {
    return t('approvals.validation.invalidNumber');
  }
  return isWithinPrecision(decimal)
    ? null
    : t('approvals.validation.tooManyDigits', {
        integerDigits: MAX_INTEGER_DIGITS,
        decimalPlaces: MAX_DECIMAL_PLACES,
      });
};

/** `getError` and `serialize` only receive values that are not empty. */
export const FIELD_TYPES = {
  text: {
    emptyValue: '',
    getError: text =>
      countCharacters(text) > MAX_DESCRIPTION_LENGTH
        ? t('validation.tooLong', {maxLength: MAX_DESCRIPTION_LENGTH})
        : null,
    serialize: text => text.trim(),
  },
  number: {emptyValue: '', getError: getNumberError, serialize: parseDecimal},
  dateRange: {
    emptyValue: null,
    getError: () => null,
    serialize: range => range,
  },
  attachment: {
    emptyValue: [],
    getError: items =>
      hasUnsentAttachments(items)
        ? t('approvals.validation.unsentAttachments')
        : null,
    serialize: getAttachmentKeys,
  },
};

export const isEmptyValue = value =>
  typeof value === 'string'
    ? value.trim() === ''
    : !value || value.length === 0;

const mapFields = (fields, getValue) =>
  Object.fromEntries(fields.map(field => [field.key, getValue(field)]));

export const getDraftId = (template, sourceRequest) =>
  sourceRequest ? `resubmission:${sourceRequest.id}` : `request:${template.id}`;

/**
 * Returns the inputs of `fields`. `source` is `{fields, values}` from an earlier
 * version of the template: only a field with the same key and type keeps its value.
 */
export const buildInputValues = (fields, source) =>
  mapFields(fields, ({key, type}) => {
    const isInSource = source?.fields.some(
      field => field.key === key && field.type === type,
    );
    return (isInSource && source.values[key]) || FIELD_TYPES[type].emptyValue;
  });

/** @param {import('@api/generated/schema').RequestResponse} request */
export const getFieldAttachments = (request, field) =>
  request.attachments.filter(({key}) =>
    request.values[field.key]?.includes(key),
  );

/** Returns a `source` whose attachments will be uploaded again. */
export const copyRequestValues = request => ({
  fields: request.fields,
  values: mapFields(request.fields, field =>
    field.type === 'attachment'
      ? copyAttachments(getFieldAttachments(request, field))
      : request.values[field.key],
  ),
});

export const serializeValues = (fields, values) =>
  mapFields(
    fields.filter(({key}) => !isEmptyValue(values[key])),
    ({key, type}) => FIELD_TYPES[type].serialize(values[key]),
  );

const getValueError = ({label, type, required}, value) => {
  if (isEmptyValue(value)) {
    return required
      ? t(`approvals.validation.required.${type}`, {label})
      : null;
  }
  return FIELD_TYPES[type].getError(value);
};

const buildFieldSchema = field =>
  mixed()
    .nullable()
    .test((value, {createError}) => {
      const message = getValueError(field, value);
      return message === null || createError({message});
    });

/** The inputs are under `values`, which is also the path of the server's errors. */
export const buildRequestSchema = fields =>
  object({values: object(mapFields(fields, buildFieldSchema))});
