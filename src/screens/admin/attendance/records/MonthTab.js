import {attendanceApi} from '@api/attendanceApi';
import ChipGroup from '@components/buttons/ChipGroup';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {usePagedQuery} from '@hooks/usePagedQuery';
import PeriodNavigator from '@screens/attendance/calendar/PeriodNavigator';
import {addMonths, getInitialDate, getMonth} from '@screens/attendance/months';
import MonthReportRow from './MonthReportRow';
import ReportList from './ReportList';

const MonthTab = ({
  date,
  onChangeDate,
  departmentId,
  departmentChip,
  onOpenCalendar,
}) => {
  const {today, formatMonth} = useDateFormatter();
  const month = getMonth(date);
  const query = usePagedQuery(attendanceApi.endpoints.getMonthReport, {
    month,
    departmentId,
  });
  return (
    <ReportList
      query={query}
      renderRow={row => (
        <MonthReportRow row={row} onPress={() => onOpenCalendar(row.id)} />
      )}>
      <PeriodNavigator
        unit="month"
        title={formatMonth(month)}
        hasNext={month < getMonth(today)}
        onStep={step =>
          onChangeDate(getInitialDate(addMonths(month, step), today))
        }
      />
      <ChipGroup>{departmentChip}</ChipGroup>
    </ReportList>
  );
};
export default MonthTab;
