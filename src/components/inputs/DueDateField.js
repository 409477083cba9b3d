import Calendar from 'lucide-react-native/icons/calendar';
import {useTranslation} from 'react-i18next';
import Chip from '@components/buttons/Chip';
import ChipGroup from '@components/buttons/ChipGroup';
import DateSheet from '@components/sheets/DateSheet';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {useSheet} from '@hooks/useSheet';
import {addDays} from '@utils/dates';
import Field from './Field';

/**
 * Presets and a date picker for a `value` that is YYYY-MM-DD or null.
 * @param {{presets?: {label: string, dayCount: number}[]}} props
 */
const DueDateField = ({presets, value, onChange, error}) => {
  const {t} = useTranslation();
  const {today, formatDate} = useDateFormatter();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const defaultPresets = [
    {label: t('dates.today'), dayCount: 0},
    {label: t('dates.tomorrow'), dayCount: 1},
  ];
  const options = [
    {label: t('common.none'), date: null},
    ...(presets ?? defaultPresets).map(({label, dayCount}) => ({
      label,
      date: addDays(today, dayCount),
    })),
  ];
  const isCustomDate = options.every(({date}) => date !== value);
  return (
    <Field label={t('tasks.fields.dueDate')} error={error}>
      <ChipGroup>
        {options.map(({date, label}) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          icon={Calendar}
          label={isCustomDate ? formatDate(value) : t('tasks.pickDate')}
          isSelected={isCustomDate}
          onPress={() => openSheet('date')}
        />
      </ChipGroup>
      {sheetName === 'date' && (
        <DateSheet
          title={t('tasks.fields.dueDate')}
          value={value}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
};
export default DueDateField;
