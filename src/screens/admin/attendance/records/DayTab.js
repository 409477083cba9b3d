import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {attendanceApi} from '@api/attendanceApi';
import Chip from '@components/buttons/Chip';
import ChipGroup from '@components/buttons/ChipGroup';
import DateSheet from '@components/sheets/DateSheet';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {useSheet} from '@hooks/useSheet';
import PeriodNavigator from '@screens/attendance/calendar/PeriodNavigator';
import {addDays} from '@utils/dates';
import DayChart from './DayChart';
import DayReportRow from './DayReportRow';
import PersonDaySheet from './PersonDaySheet';
import ReportList from './ReportList';

const DayTab = ({
  date,
  onChangeDate,
  departmentId,
  departmentChip,
  onOpenCalendar,
}) => {
  const {t} = useTranslation();
  const {today, formatDate, formatWeekdayDate} = useDateFormatter();
  const {sheetName, sheetData, openSheet, closeSheet} = useSheet();
  const [showsEveryone, setShowsEveryone] = useState(false);

  // The exceptions query stays active, so that the chart does not reload when the filter changes.
  const {getDayReport} = attendanceApi.endpoints;
  const exceptionsQuery = usePagedQuery(getDayReport, {
    date,
    departmentId,
    exceptionsOnly: true,
  });
  const everyoneQuery = usePagedQuery(
    getDayReport,
    {date, departmentId},
    {skip: !showsEveryone},
  );
  const summary = exceptionsQuery.firstPage?.summary;
  const hasPeople = summary?.userCount > 0;

  const noExceptionsState = {
    icon: CircleCheck,
    variant: 'green',
    title: t('attendance.reports.noExceptions.title'),
    message: t('attendance.reports.noExceptions.message'),
  };

  return (
    <>
      <ReportList
        query={showsEveryone ? everyoneQuery : exceptionsQuery}
        emptyState={hasPeople && noExceptionsState}
        renderRow={row => (
          <DayReportRow row={row} onPress={() => openSheet('person', row)} />
        )}>
        <PeriodNavigator
          unit="day"
          title={
            date === today
              ? t('attendance.reports.today', {date: formatDate(date)})
              : formatWeekdayDate(date)
          }
          hasNext={date < today}
          onStep={step => onChangeDate(addDays(date, step))}
          onPressTitle={() => openSheet('date')}
        />
        {hasPeople && <DayChart summary={summary} />}
        <ChipGroup isScrollable>
          <Chip
            label={[t('attendance.reports.exceptions'), summary?.exceptionCount]
              .filter(Boolean)
              .join(' ')}
            isSelected={!showsEveryone}
            onPress={() => setShowsEveryone(false)}
          />
          <Chip
            label={t('attendance.reports.everyone')}
            isSelected={showsEveryone}
            onPress={() => setShowsEveryone(true)}
          />
          {departmentChip}
        </ChipGroup>
      </ReportList>
      {sheetName === 'date' && (
        <DateSheet
          title={t('attendance.reports.chooseDate')}
          value={date}
          onChange={onChangeDate}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'person' && (
        <PersonDaySheet
          row={sheetData}
          date={date}
          onOpenCalendar={() => onOpenCalendar(sheetData.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default DayTab;
