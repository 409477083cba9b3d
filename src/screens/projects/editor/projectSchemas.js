import {array, number, object} from 'yup';
import {MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH} from '@constants/limits';
import {buildMessage, buildTextSchema} from '@utils/validation';

const MAX_MEMBER_COUNT = 500;
const MAX_SHIFT_DAYS = 3650;

const nameSchema = buildTextSchema({
  maxLength: MAX_NAME_LENGTH,
  requiredKey: 'projects.editor.nameRequired',
});
const shiftMessage = buildMessage('projects.duplicate.shiftTooLarge');

export const projectSchema = object({
  name: nameSchema,
  description: buildTextSchema({maxLength: MAX_DESCRIPTION_LENGTH}),
  // `members` excludes the manager.
  members: array().max(
    MAX_MEMBER_COUNT - 1,
    buildMessage('errors.too_many_members'),
  ),
});

export const duplicateSchema = object({
  name: nameSchema,
  shiftDays: number()
    .min(-MAX_SHIFT_DAYS, shiftMessage)
    .max(MAX_SHIFT_DAYS, shiftMessage),
});
