import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Chip from '@components/buttons/Chip';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';
import ScrollContent from '@components/layout/ScrollContent';
import TabbedScreen from '@components/layout/TabbedScreen';
import DepartmentPickerSheet from '@components/sheets/DepartmentPickerSheet';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {useSheet} from '@hooks/useSheet';
import {ROUTES} from '@navigation/routeNames';
import {getMonth} from '@screens/attendance/months';
import NoRuleState from '@screens/attendance/NoRuleState';
import {getAttendanceDate} from '@screens/attendance/rules/shifts';
import {useAttendanceCardQuery} from '@screens/attendance/useAttendanceCardQuery';
import DayTab from './records/DayTab';
import ExportButton from './records/ExportButton';
import MonthTab from './records/MonthTab';

const TAB_COMPONENTS = {day: DayTab, month: MonthTab};

const AttendanceRecordsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {today} = useDateFormatter();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const rule = useAttendanceCardQuery().data?.rule;
  const [activeTab, setActiveTab] = useState('day');
  // After midnight, an overnight shift still belongs to the day before.
  const [date, setDate] = useState(() =>
    rule ? getAttendanceDate(rule, 'in', Date.now()) : today,
  );
  const [department, setDepartment] = useState(null);
  const title = t('attendance.reports.title');

  if (rule === null) {
    return (
      <Screen header={<Header title={title} />}>
        <ScrollContent>
          <NoRuleState />
        </ScrollContent>
      </Screen>
    );
  }

  const renderTab = key => {
    const TabComponent = TAB_COMPONENTS[key];
    return (
      <TabComponent
        date={date}
        onChangeDate={newDate => setDate(newDate < today ? newDate : today)}
        departmentId={department?.id}
        departmentChip={
          <Chip
            label={department?.name ?? t('attendance.reports.department')}
            trailingIcon={ChevronDown}
            isSelected={Boolean(department)}
            onPress={() => openSheet('department')}
          />
        }
        onOpenCalendar={userId =>
          navigation.navigate(ROUTES.attendanceHistory, {userId, date})
        }
      />
    );
  };

  return (
    <TabbedScreen
      header={
        <Header
          title={title}
          hasBorder={false}
          actions={
            <ExportButton month={getMonth(date)} department={department} />
          }
        />
      }
      tabs={Object.keys(TAB_COMPONENTS).map(key => ({
        key,
        label: t(`attendance.reports.tabs.${key}`),
      }))}
      activeKey={activeTab}
      onChange={setActiveTab}
      renderTab={renderTab}>
      {sheetName === 'department' && (
        <DepartmentPickerSheet
          extraOptions={[
            {id: null, name: t('attendance.reports.allDepartments')},
          ]}
          selectedId={department?.id ?? null}
          onChange={option => setDepartment(option.id ? option : null)}
          onClose={closeSheet}
        />
      )}
    </TabbedScreen>
  );
};
export default AttendanceRecordsScreen;
