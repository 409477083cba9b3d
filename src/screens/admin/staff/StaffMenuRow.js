import {useNavigation} from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {usersApi} from '@api/usersApi';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {ROUTES} from '@navigation/routeNames';

const StaffMenuRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: counts} = useCachedQuery(usersApi.endpoints.getStaffCounts);
  return (
    <ListRow
      leading={<IconTile icon={UsersRound} />}
      title={t('staff.title')}
      value={counts && counts.active + counts.invited}
      onPress={() => navigation.navigate(ROUTES.staff)}
    />
  );
};
export default StaffMenuRow;
