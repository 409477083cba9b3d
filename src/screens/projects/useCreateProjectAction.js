import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {ROUTES} from '@navigation/routeNames';

/** Returns the props of a "Create a project" button, if the role allows one. */
export const useCreateProjectAction = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useCurrentUser();
  if (role === 'employee') {
    return undefined;
  }
  return {
    label: t('projects.create'),
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.projectEditor),
  };
};
