import Calendar from 'lucide-react-native/icons/calendar';
import {useTranslation} from 'react-i18next';
import Chip from '@components/buttons/Chip';
import ChipGroup from '@components/buttons/ChipGroup';
import Field from '@components/inputs/Field';
import SelectField from '@components/inputs/SelectField';
import DateSheet from '@components/sheets/DateSheet';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {useSheet} from '@hooks/useSheet';
import {addDays, countDaysBetween, getDateInTimezone} from '@utils/dates';

const DAYS_PER_WEEK = 7;
const PRESET_WEEK_COUNTS = [0, 1, 4];

const describeShift = (t, shiftDays) => {
  if (shiftDays === 0) {
    return t('projects.duplicate.datesUnchanged');
  }
  return shiftDays > 0
    ? t('projects.duplicate.datesLater', {count: shiftDays})
    : t('projects.duplicate.datesEarlier', {count: -shiftDays});
};

/**
 * Sets a number of days by a preset, or by moving the due date of `project`.
 * Without a due date, its creation date is the reference.
 * @param {{project: import('@api/generated/schema').ProjectResponse}} props
 */
const DateShiftField = ({project, value: shiftDays, onChange, error}) => {
  const {t} = useTranslation();
  const {formatLongDate, timezone} = useDateFormatter();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const referenceDate =
    project.dueDate ?? getDateInTimezone(project.createdAt, timezone);
  const shiftedDate = addDays(referenceDate, shiftDays);
  const dateLabel = project.dueDate
    ? t('projects.duplicate.newDueDate')
    : t('projects.duplicate.newStartDate');

  return (
    <>
      <Field label={t('projects.duplicate.shift')}>
        <ChipGroup>
          {PRESET_WEEK_COUNTS.map(count => (
            <Chip
              key={count}
              label={
                count === 0
                  ? t('projects.duplicate.keepDates')
                  : t('projects.duplicate.weeksLater', {count})
              }
              isSelected={shiftDays === count * DAYS_PER_WEEK}
              onPress={() => onChange(count * DAYS_PER_WEEK)}
            />
          ))}
        </ChipGroup>
      </Field>
      <SelectField
        label={dateLabel}
        text={formatLongDate(shiftedDate)}
        icon={Calendar}
        hint={describeShift(t, shiftDays)}
        error={error}
        onPress={() => openSheet('date')}
      />
      {sheetName === 'date' && (
        <DateSheet
          title={dateLabel}
          value={shiftedDate}
          onChange={date => onChange(countDaysBetween(referenceDate, date))}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default DateShiftField;
