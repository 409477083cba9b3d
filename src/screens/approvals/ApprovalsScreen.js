import {useTranslation} from 'react-i18next';
import {requestsApi} from '@api/requestsApi';
import Header from '@components/layout/Header';
import TabbedScreen from '@components/layout/TabbedScreen';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useSearch} from '@hooks/useSearch';
import RequestList from './RequestList';

const SEGMENTS = ['toMe', 'submitted', 'cc', 'done'];

const ApprovalsScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const search = useSearch();
  const {data: counts} = useCachedQuery(requestsApi.endpoints.getRequestCounts);
  const requestedSegment = route.params?.segment;
  const tabs = SEGMENTS.map(key => ({
    key,
    label: t(`approvals.segments.${key}`),
    badgeCount: key === 'toMe' ? counts?.pendingCount : undefined,
  }));

  return (
    <TabbedScreen
      header={
        <Header
          title={t('tabs.approvals')}
          leading="none"
          hasBorder={false}
          search={search}
          searchPlaceholder={t('approvals.searchPlaceholder')}
        />
      }
      tabs={tabs}
      activeKey={
        SEGMENTS.includes(requestedSegment) ? requestedSegment : SEGMENTS[0]
      }
      onChange={segment => navigation.setParams({segment})}
      renderTab={segment => (
        <RequestList segment={segment} searchQuery={search.query} />
      )}
    />
  );
};
export default ApprovalsScreen;
