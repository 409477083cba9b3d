import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import Notice from '@components/feedback/Notice';
import SegmentedControl from '@components/inputs/SegmentedControl';
import TextField from '@components/inputs/TextField';
import FormSheet from '@components/sheets/FormSheet';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {addDays} from '@utils/dates';
import {buildOptions} from '@utils/options';
import {buildMessage} from '@utils/validation';

const MAX_DAY_COUNT = 365;
const DIRECTION_SIGNS = {later: 1, earlier: -1};

/** Returns null for an invalid `text`. Full-width digits are accepted. */
const parseDayCount = (text = '') => {
  const digits = text.normalize('NFKC').trim();
  const dayCount = /^\d+$/.test(digits) ? Number(digits) : 0;
  return dayCount >= 1 && dayCount <= MAX_DAY_COUNT ? dayCount : null;
};

const shiftDate = (date, {direction, dayCount}) =>
  addDays(date, DIRECTION_SIGNS[direction] * parseDayCount(dayCount));

const SCHEMA = object({
  dayCount: string().test(
    'dayCount',
    buildMessage('tasks.shift.invalidDayCount', {maxCount: MAX_DAY_COUNT}),
    text => parseDayCount(text) !== null,
  ),
});

/** @param {{tasks: import('@api/generated/schema').TaskSummary[]}} props */
const ShiftDatesSheet = ({tasks, saveChanges, onSuccess, onClose}) => {
  const {t} = useTranslation();
  const {formatWeekdayDate} = useDateFormatter();
  // A snapshot: after a lost response, a retry must not shift refetched dates.
  const [datedTasks] = useState(() => tasks.filter(({dueDate}) => dueDate));
  const [earliestDate] = datedTasks.map(({dueDate}) => dueDate).sort();
  const undatedCount = tasks.length - datedTasks.length;

  const shiftDueDates = values =>
    saveChanges(datedTasks, task => ({
      dueDate: shiftDate(task.dueDate, values),
    }));

  const describeShift = values =>
    earliestDate &&
    parseDayCount(values.dayCount) &&
    t('tasks.shift.example', {
      oldDate: formatWeekdayDate(earliestDate),
      newDate: formatWeekdayDate(shiftDate(earliestDate, values)),
    });

  return (
    <FormSheet
      title={t('tasks.shift.title')}
      initialValues={{direction: 'later', dayCount: '7'}}
      schema={SCHEMA}
      submitLabel={t('tasks.shift.submit', {count: datedTasks.length})}
      isSubmitDisabled={datedTasks.length === 0}
      onSubmit={shiftDueDates}
      onSuccess={onSuccess}
      onClose={onClose}>
      {form => (
        <>
          <SegmentedControl
            label={t('tasks.shift.direction')}
            options={buildOptions(
              t,
              Object.keys(DIRECTION_SIGNS),
              'tasks.shift',
            )}
            {...form.bindField('direction')}
          />
          <TextField
            selectTextOnFocus
            label={t('tasks.shift.dayCount')}
            hint={describeShift(form.values)}
            inputMode="numeric"
            {...form.bindField('dayCount')}
          />
          {undatedCount > 0 && (
            <Notice message={t('tasks.shift.undated', {count: undatedCount})} />
          )}
        </>
      )}
    </FormSheet>
  );
};
export default ShiftDatesSheet;
