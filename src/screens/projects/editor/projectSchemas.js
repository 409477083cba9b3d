import {array, number, object} from 'yup';
import {MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH} from '@constants/limits';
import {buildMessage, buildTextSchema} from '@utils/validation';

const MAX_MEMBER_COUNT = 500;
const MAX_SHIFT_DAYS = 3650;

const NAME_SCHEMA = buildTextSchema({
  maxLength: MAX_NAME_LENGTH,
  requiredKey: 'projects.editor.nameRequired',
});
const SHIFT_MESSAGE = buildMessage('projects.duplicate.shiftTooLarge');

export const PROJECT_SCHEMA = object({
  name: NAME_SCHEMA,
  description: buildTextSchema({maxLength: MAX_DESCRIPTION_LENGTH}),
  // `members` excludes the manager.
  members: array().max(
    MAX_MEMBER_COUNT - 1,
    buildMessage('errors.too_many_members'),
  ),
});

export const DUPLICATE_SCHEMA = object({
  name: NAME_SCHEMA,
  shiftDays: number()
    .min(-MAX_SHIFT_DAYS, SHIFT_MESSAGE)
    .max(MAX_SHIFT_DAYS, SHIFT_MESSAGE),
});
