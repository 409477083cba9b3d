import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {attendanceApi} from '@api/attendanceApi';
import QueryFallback from '@components/feedback/QueryFallback';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';
import ScrollContent from '@components/layout/ScrollContent';
import Section from '@components/lists/Section';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {usePendingUploads} from '@offline/uploads';
import DayCell from './calendar/DayCell';
import MonthCalendar from './calendar/MonthCalendar';
import {getInitialDate, getMonth} from './months';
import DayRecords from './records/DayRecords';
import {mergePendingRecords} from './rules/pendingRecords';
import {describeDay, listTotalStatistics} from './statusAppearance';
import {useAttendanceCardQuery} from './useAttendanceCardQuery';

/** Shows the signed-in user, or for an admin the `userId` of the route. */
const AttendanceHistoryScreen = ({route}) => {
  const {t} = useTranslation();
  const {today, formatLongDate} = useDateFormatter();
  const currentUser = useCurrentUser();
  const {userId = currentUser.id, date: initialDate = today} =
    route.params ?? {};
  const isOwnHistory = userId === currentUser.id;
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const month = getMonth(selectedDate);

  const query = useCachedQuery(attendanceApi.endpoints.getAttendanceMonth, {
    month,
    userId,
  });
  const rule = useAttendanceCardQuery().data?.rule;
  const uploads = usePendingUploads('attendance');
  const {items = [], days = [], totals} = query.data ?? {};
  const records =
    isOwnHistory && rule ? mergePendingRecords(items, uploads, rule) : items;

  const getDay = date => ({
    status: days.find(day => day.date === date)?.status,
    records: records.filter(record => record.date === date),
  });
  const selectedDay = getDay(selectedDate);

  const renderDay = date => (
    <DayCell
      date={date}
      isSelected={date === selectedDate}
      onPress={() => setSelectedDate(date)}
      {...describeDay(getDay(date))}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={
            isOwnHistory ? t('attendance.history.title') : query.data?.user.name
          }
        />
      }>
      <ScrollContent onRefresh={query.refetch}>
        <MonthCalendar
          month={month}
          onChangeMonth={newMonth =>
            setSelectedDate(getInitialDate(newMonth, today))
          }
          renderDay={renderDay}
          statistics={listTotalStatistics(totals)}
        />
        {query.data || selectedDay.records.length > 0 ? (
          <Section title={formatLongDate(selectedDate)}>
            <DayRecords {...selectedDay} />
          </Section>
        ) : (
          <QueryFallback isCompact hasIllustration={false} query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
};
export default AttendanceHistoryScreen;
