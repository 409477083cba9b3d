import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import Chip from '@components/buttons/Chip';
import ChipGroup from '@components/buttons/ChipGroup';
import Field from '@components/inputs/Field';
import SelectField from '@components/inputs/SelectField';
import TimezoneField from '@components/inputs/TimezoneField';
import TimeSheet from '@components/sheets/TimeSheet';
import {useSheet} from '@hooks/useSheet';
import {ISO_WEEKDAYS} from '@screens/attendance/months';
import {isOvernight} from '@screens/attendance/rules/shifts';
import FieldRow from './FieldRow';

const TIME_FIELD_NAMES = ['workStart', 'workEnd'];

const WorkdaysField = ({value, onChange, error}) => {
  const {t} = useTranslation();
  const toggleWeekday = weekday =>
    onChange(
      value.includes(weekday)
        ? value.filter(workday => workday !== weekday)
        : [...value, weekday].sort(),
    );
  return (
    <Field label={t('attendance.rule.workdays')} error={error}>
      <ChipGroup>
        {ISO_WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            label={t(`attendance.weekdays.${weekday}`)}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
};

const WorkHoursFields = ({form}) => {
  const {t} = useTranslation();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const {values, errors} = form;

  const renderTimeField = name => (
    <SelectField
      label={t(`attendance.rule.${name}`)}
      text={
        name === 'workEnd' && isOvernight(values)
          ? t('attendance.nextDayTime', {time: values[name]})
          : values[name]
      }
      icon={Clock}
      error={errors[name]}
      onPress={() => openSheet(name)}
    />
  );

  return (
    <>
      <FieldRow names={TIME_FIELD_NAMES} renderField={renderTimeField} />
      <TimezoneField {...form.bindField('timezone')} />
      <WorkdaysField {...form.bindField('workdays')} />
      {sheetName && (
        <TimeSheet
          title={t(`attendance.rule.${sheetName}`)}
          value={values[sheetName]}
          onChange={time => form.setValue(sheetName, time)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default WorkHoursFields;
