const FORMATTERS_BY_FIELD = {
  status: (value, {t}) => t(`tasks.statuses.${value}`),
  priority: (value, {t}) => t(`tasks.priorities.${value}`),
  dueDate: (value, {formatDate}) => formatDate(value),
};

/**
 * Returns the `summary` sentence of `activity` and the `values` shown under it:
 * the old and the new one for a change, otherwise one or none.
 * @param {import('@api/generated/schema').ActivityResponse} activity
 */
export const describeActivity = (activity, {t, formatDate}) => {
  const {kind, field} = activity;

  const formatValue = (value, recordId) => {
    if (value !== null) {
      return FORMATTERS_BY_FIELD[field]?.(value, {t, formatDate}) ?? value;
    }
    if (recordId !== null) {
      return t('activity.unavailableProject');
    }
    return field === null ? null : t('common.none');
  };

  const summaryKey = field
    ? `activity.fields.${field}`
    : `activity.kinds.${kind}`;
  return {
    summary: t([summaryKey, 'activity.unknownChange']),
    values: [
      formatValue(activity.oldValue, activity.oldRecordId),
      formatValue(activity.newValue, activity.newRecordId),
    ].filter(value => value !== null),
  };
};
