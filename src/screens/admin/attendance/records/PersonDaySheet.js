import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Sheet from '@components/sheets/Sheet';
import {useDateFormatter} from '@hooks/useDateFormatter';
import DayRecords from '@screens/attendance/records/DayRecords';
import {joinDetails} from '@utils/text';

/** @param {{row: import('@api/generated/schema').DayReportRow}} props */
const PersonDaySheet = ({row, date, onOpenCalendar, onClose}) => {
  const {t} = useTranslation();
  const {formatRelativeDate} = useDateFormatter();
  const sheetRef = useRef(null);
  const footer = (
    <Button
      variant="secondary"
      icon={CalendarDays}
      label={t('attendance.reports.openCalendar')}
      onPress={() => sheetRef.current.closeSheet(onOpenCalendar)}
    />
  );
  return (
    <Sheet
      ref={sheetRef}
      title={joinDetails([row.name, formatRelativeDate(date)])}
      footer={footer}
      onClose={onClose}>
      <DayRecords status={row.status} records={row.records} />
    </Sheet>
  );
};
export default PersonDaySheet;
