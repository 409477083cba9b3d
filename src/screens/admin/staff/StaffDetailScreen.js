import {useTranslation} from 'react-i18next';
import {usersApi} from '@api/usersApi';
import Header from '@components/layout/Header';
import QueryContent from '@components/layout/QueryContent';
import Screen from '@components/layout/Screen';
import Section from '@components/lists/Section';
import {useCachedQuery} from '@hooks/useCachedQuery';
import MembershipCard from './MembershipCard';
import OpenWorkCard, {hasOpenWork} from './OpenWorkCard';
import StaffActions from './StaffActions';
import StaffProfileCard from './StaffProfileCard';

const StaffDetailScreen = ({route}) => {
  const {t} = useTranslation();
  const {userId} = route.params;
  const memberQuery = useCachedQuery(usersApi.endpoints.getUser, userId);
  const {data: openWork} = useCachedQuery(
    usersApi.endpoints.getOpenWork,
    userId,
  );

  return (
    <Screen header={<Header title={t('staff.detailTitle')} />}>
      <QueryContent query={memberQuery}>
        {member => (
          <>
            <StaffProfileCard member={member} />
            <MembershipCard member={member} />
            {openWork && (
              <Section title={t('staff.openWork.title')}>
                <OpenWorkCard openWork={openWork} />
              </Section>
            )}
            <StaffActions
              member={member}
              canTransferWork={openWork !== undefined && hasOpenWork(openWork)}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
export default StaffDetailScreen;
