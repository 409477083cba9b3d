import {array, boolean, mixed, object} from 'yup';
import {MAX_NAME_LENGTH} from '@constants/limits';
import {generateId} from '@utils/identifiers';
import {buildMessage, buildTextSchema} from '@utils/validation';

export const MAX_FIELD_COUNT = 30;
export const MAX_STEP_COUNT = 10;
const MAX_CC_COUNT = 50;

/** A step needs its own `key`, because one person can approve several steps. */
export const buildStep = approver => ({key: generateId(), approver});

export const hasLeaveField = fields =>
  fields.filter(({type, required}) => type === 'dateRange' && required)
    .length === 1;

/** @param {import('@api/generated/schema').TemplateResponse} template */
export const buildTemplateValues = ({
  name,
  icon,
  fields,
  steps,
  ccUsers,
  isLeave,
}) => ({
  name,
  icon,
  fields,
  isLeave,
  steps: steps.map(step => buildStep(step.approver)),
  ccUsers: ccUsers.filter(ccUser => ccUser.active),
});

/** @returns {import('@api/generated/schema').TemplateCreate} */
export const buildTemplateBody = ({steps, ccUsers, ...values}) => ({
  ...values,
  steps: steps.map(({approver}, index) => ({
    order: index + 1,
    approverId: approver.id,
  })),
  ccIds: ccUsers.map(ccUser => ccUser.id),
});

export const FIELD_SCHEMA = object({
  label: buildTextSchema({
    maxLength: MAX_NAME_LENGTH,
    requiredKey: 'templates.validation.fieldLabel',
  }),
});

export const TEMPLATE_SCHEMA = object({
  name: buildTextSchema({
    maxLength: MAX_NAME_LENGTH,
    requiredKey: 'templates.validation.name',
  }),
  steps: array(
    mixed().test(
      'active',
      buildMessage('errors.participant_not_active'),
      step => step.approver.active,
    ),
  ).min(1, buildMessage('templates.validation.steps')),
  ccUsers: array().max(
    MAX_CC_COUNT,
    buildMessage('templates.validation.ccUsers', {maxCount: MAX_CC_COUNT}),
  ),
  isLeave: boolean().test(
    'leaveField',
    buildMessage('errors.leave_range_required'),
    (isLeave, {parent}) => !isLeave || hasLeaveField(parent.fields),
  ),
});

/** Replaces the item that has the key of `newItem`, or else appends `newItem`. */
export const upsertItem = (items, newItem) =>
  items.some(({key}) => key === newItem.key)
    ? items.map(item => (item.key === newItem.key ? newItem : item))
    : [...items, newItem];
