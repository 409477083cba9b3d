import Network from 'lucide-react-native/icons/network';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usersApi} from '@api/usersApi';
import FloatingButton from '@components/buttons/FloatingButton';
import IconButton from '@components/buttons/IconButton';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';
import ListRow from '@components/lists/ListRow';
import QueryList from '@components/lists/QueryList';
import Avatar from '@components/primitives/Avatar';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {useSearch} from '@hooks/useSearch';
import {ROUTES} from '@navigation/routeNames';
import {useTheme} from '@theme';
import StaffBadge from './StaffBadge';
import StaffFilterChips, {buildFilterParams} from './StaffFilterChips';

const StaffScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const search = useSearch();
  const [filters, setFilters] = useState({});
  const query = usePagedQuery(usersApi.endpoints.listUsers, {
    ...buildFilterParams(filters),
    query: search.query,
  });

  const renderMember = ({item: member}) => (
    <ListRow
      leading={<Avatar user={member} size={40} />}
      title={member.name}
      titleColor={member.active ? 'text' : 'textMuted'}
      subtitle={
        member.status === 'invited'
          ? member.email
          : (member.departmentName ?? member.email)
      }
      trailing={<StaffBadge member={member} />}
      onPress={() =>
        navigation.navigate(ROUTES.staffDetail, {userId: member.id})
      }
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t('staff.title')}
          search={search}
          searchPlaceholder={t('staff.search')}
          actions={
            <IconButton
              icon={Network}
              label={t('departments.title')}
              onPress={() => navigation.navigate(ROUTES.departments)}
            />
          }
        />
      }>
      <QueryList
        isSingleCard
        query={query}
        searchQuery={search.query}
        header={<StaffFilterChips filters={filters} onChange={setFilters} />}
        ListHeaderComponentStyle={{paddingBottom: spacing.sm}}
        renderItem={renderMember}
        hasFloatingButton
        emptyState={{
          icon: UsersRound,
          title: t('staff.noMatches.title'),
          message: t('staff.noMatches.message'),
          action: {
            label: t('staff.noMatches.action'),
            variant: 'secondary',
            onPress: () => setFilters({}),
          },
        }}
      />
      <FloatingButton
        icon={UserRoundPlus}
        label={t('invitations.title')}
        onPress={() => navigation.navigate(ROUTES.inviteStaff)}
      />
    </Screen>
  );
};
export default StaffScreen;
