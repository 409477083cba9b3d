import {useTranslation} from 'react-i18next';
import CardGroup from '@components/cards/CardGroup';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';
import ScrollContent from '@components/layout/ScrollContent';
import Section from '@components/lists/Section';
import {useCurrentUser} from '@hooks/useCurrentUser';
import AttendanceRecordsMenuRow from '@screens/admin/attendance/AttendanceRecordsMenuRow';
import AttendanceRuleMenuRow from '@screens/admin/attendance/AttendanceRuleMenuRow';
import StaffMenuRow from '@screens/admin/staff/StaffMenuRow';
import TemplatesMenuRow from '@screens/admin/templates/TemplatesMenuRow';
import MyAttendanceMenuRow from '@screens/attendance/MyAttendanceMenuRow';
import NotificationSettingsMenuRow from '@screens/notifications/NotificationSettingsMenuRow';
import {AppearanceMenuRow, LanguageMenuRow} from './PreferenceMenuRows';
import ProfileCard from './ProfileCard';
import SignOutButton from './SignOutButton';

const MeScreen = () => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen header={<Header title={t('tabs.me')} leading="none" />}>
      <ScrollContent>
        <ProfileCard user={user} />
        <CardGroup>
          <MyAttendanceMenuRow />
          <LanguageMenuRow />
          <NotificationSettingsMenuRow />
          <AppearanceMenuRow />
        </CardGroup>
        {user.role === 'admin' && (
          <Section title={t('me.admin')}>
            <CardGroup>
              <StaffMenuRow />
              <TemplatesMenuRow />
              <AttendanceRuleMenuRow />
              <AttendanceRecordsMenuRow />
            </CardGroup>
          </Section>
        )}
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
};
export default MeScreen;
