import Briefcase from 'lucide-react-native/icons/briefcase';
import Coffee from 'lucide-react-native/icons/coffee';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {attendanceApi} from '@api/attendanceApi';
import CardGroup from '@components/cards/CardGroup';
import Notice from '@components/feedback/Notice';
import QueryFallback from '@components/feedback/QueryFallback';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';
import ScrollContent from '@components/layout/ScrollContent';
import ListRow from '@components/lists/ListRow';
import Badge from '@components/primitives/Badge';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {useOnlineAction} from '@hooks/useOnlineAction';
import DayCell from '@screens/attendance/calendar/DayCell';
import MonthCalendar from '@screens/attendance/calendar/MonthCalendar';
import {getMonth} from '@screens/attendance/months';

const DAY_TYPE_APPEARANCE = {
  workday: {variant: 'blue'},
  holiday: {variant: 'green', icon: Coffee},
  makeUpWorkday: {variant: 'amber', icon: Briefcase},
};
const OVERRIDE_TYPES = ['holiday', 'makeUpWorkday'];

const WorkCalendarScreen = () => {
  const {t} = useTranslation();
  const {today, formatDate, formatWeekdayDate} = useDateFormatter();
  const runAction = useOnlineAction();
  const [month, setMonth] = useState(getMonth(today));
  const query = useCachedQuery(attendanceApi.endpoints.getCalendarMonth, {
    month,
  });
  const [setCalendarDay] = attendanceApi.endpoints.setCalendarDay.useMutation();
  const {days, workdayCount} = query.data ?? {};
  const overrides = days?.filter(day => OVERRIDE_TYPES.includes(day.type));

  const toggleDay = ({date, isWorkday}) =>
    runAction(
      () => setCalendarDay({date, isWorkday: !isWorkday}).unwrap(),
      t(
        isWorkday
          ? 'attendance.workCalendar.setToDayOff'
          : 'attendance.workCalendar.setToWorkday',
        {date: formatDate(date)},
      ),
    );

  const renderDay = date => {
    const day = days?.find(candidate => candidate.date === date);
    return day ? (
      <DayCell
        date={date}
        description={t(`attendance.dayTypes.${day.type}`)}
        onPress={() => toggleDay(day)}
        {...DAY_TYPE_APPEARANCE[day.type]}
      />
    ) : (
      <DayCell date={date} />
    );
  };

  const statistics = Object.entries(DAY_TYPE_APPEARANCE).map(
    ([type, {variant}]) => ({
      label: t(`attendance.workCalendar.totals.${type}`),
      value:
        type === 'workday'
          ? workdayCount
          : days?.filter(day => day.type === type).length,
      color: variant,
    }),
  );

  return (
    <Screen header={<Header title={t('attendance.workCalendar.title')} />}>
      <ScrollContent onRefresh={query.refetch}>
        <Notice message={t('attendance.workCalendar.hint')} />
        <MonthCalendar
          month={month}
          onChangeMonth={setMonth}
          renderDay={renderDay}
          statistics={statistics}
        />
        {!days && (
          <QueryFallback isCompact hasIllustration={false} query={query} />
        )}
        {overrides?.length > 0 && (
          <CardGroup>
            {overrides.map(({date, type}) => (
              <ListRow
                key={date}
                title={formatWeekdayDate(date)}
                trailing={
                  <Badge
                    label={t(`attendance.dayTypes.${type}`)}
                    {...DAY_TYPE_APPEARANCE[type]}
                  />
                }
              />
            ))}
          </CardGroup>
        )}
      </ScrollContent>
    </Screen>
  );
};
export default WorkCalendarScreen;
