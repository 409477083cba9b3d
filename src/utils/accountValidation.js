import {string} from 'yup';
import {MAX_NAME_LENGTH} from '@constants/limits';
import {normalizeFullWidth} from './text';
import {buildMessage, buildTextSchema} from './validation';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

// Only catches typing mistakes; the server validates the address fully.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export const normalizeEmail = text => normalizeFullWidth(text).toLowerCase();

export const EMAIL_SCHEMA = string()
  .transform(normalizeEmail)
  .required(buildMessage('signIn.emailRequired'))
  .matches(EMAIL_PATTERN, {
    message: buildMessage('errors.invalid_email'),
    excludeEmptyString: true,
  });

export const USER_NAME_SCHEMA = buildTextSchema({
  maxLength: MAX_NAME_LENGTH,
  requiredKey: 'profile.nameRequired',
});

export const OPTIONAL_PASSWORD_SCHEMA = string()
  .test(
    'minLength',
    buildMessage('password.tooShort', {minLength: MIN_PASSWORD_LENGTH}),
    password => !password || [...password].length >= MIN_PASSWORD_LENGTH,
  )
  .test(
    'maxLength',
    buildMessage('validation.tooLong', {maxLength: MAX_PASSWORD_LENGTH}),
    password => !password || [...password].length <= MAX_PASSWORD_LENGTH,
  );

export const NEW_PASSWORD_SCHEMA = OPTIONAL_PASSWORD_SCHEMA.required(
  buildMessage('password.newRequired'),
);
