import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import FieldRow from '@components/inputs/FieldRow';
import SelectField from '@components/inputs/SelectField';
import TimezoneField from '@components/inputs/TimezoneField';
import TimeSheet from '@components/sheets/TimeSheet';
import {useSheet} from '@hooks/useSheet';
import {isOvernight} from '@screens/attendance/rules/shifts';
import WorkdaysField from './WorkdaysField';

const TIME_FIELD_NAMES = ['workStart', 'workEnd'];

const WorkHoursFields = ({form}) => {
  const {t} = useTranslation();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const {values, errors} = form;

  const renderTimeField = name => (
    <SelectField
      key={name}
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
      <FieldRow>{TIME_FIELD_NAMES.map(renderTimeField)}</FieldRow>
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
