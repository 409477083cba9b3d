import {t} from 'i18next';
import {string} from 'yup';
import {countCharacters} from './text';

/** Defers translation until validation runs, in the language of that moment. */
export const buildMessage = (key, values) => () => t(key, values);

/**
 * Builds the Yup schema of a text field. `requiredKey` is the translation key
 * of the message for blank text; without it the field is optional.
 */
export const buildTextSchema = ({maxLength, requiredKey}) => {
  const schema = string()
    .trim()
    .test(
      'maxLength',
      buildMessage('validation.tooLong', {maxLength}),
      text => countCharacters(text ?? '') <= maxLength,
    );
  return requiredKey ? schema.required(buildMessage(requiredKey)) : schema;
};
