import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import EmptyState from '@components/feedback/EmptyState';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {ROUTES} from '@navigation/routeNames';

/** Returns the texts for a company without a rule, and an admin's `action`. */
export const useNoRuleContent = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  return {
    icon: Clock,
    title: t('attendance.noRule.title'),
    message: isAdmin
      ? t('attendance.noRule.adminMessage')
      : t('attendance.noRule.message'),
    action: isAdmin && {
      label: t('attendance.noRule.action'),
      onPress: () => navigation.navigate(ROUTES.attendanceRule),
    },
  };
};

const NoRuleState = () => <EmptyState {...useNoRuleContent()} />;
export default NoRuleState;
