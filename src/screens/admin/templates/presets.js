import {t} from 'i18next';

/** The `[label key, type]` of each field. A preset has the name of its icon. */
const PRESET_FIELDS = {
  leave: [
    ['dates', 'dateRange'],
    ['reason', 'text'],
    ['attachments', 'attachment'],
  ],
  expense: [
    ['amount', 'number'],
    ['purpose', 'text'],
    ['receipts', 'attachment'],
  ],
  purchase: [
    ['items', 'text'],
    ['totalCost', 'number'],
    ['reason', 'text'],
    ['quotes', 'attachment'],
  ],
  trip: [
    ['dates', 'dateRange'],
    ['destination', 'text'],
    ['purpose', 'text'],
    ['attachments', 'attachment'],
  ],
  general: [],
};

export const PRESET_NAMES = Object.keys(PRESET_FIELDS);
export const BLANK_PRESET_NAME = 'general';

export const getPresetFieldLabels = presetName =>
  PRESET_FIELDS[presetName].map(([labelKey]) =>
    t(`templates.presets.${presetName}.${labelKey}`),
  );

/** Returns the editor's values for a preset, in the current language. */
export const buildPresetValues = (presetName = BLANK_PRESET_NAME) => {
  const labels = getPresetFieldLabels(presetName);
  return {
    name:
      presetName === BLANK_PRESET_NAME
        ? ''
        : t(`templates.presets.${presetName}.name`),
    icon: presetName,
    fields: PRESET_FIELDS[presetName].map(([key, type], index) => ({
      key,
      label: labels[index],
      type,
      required: type !== 'attachment',
    })),
    steps: [],
    ccUsers: [],
    isLeave: presetName === 'leave',
  };
};
