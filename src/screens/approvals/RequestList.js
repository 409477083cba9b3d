import {useNavigation} from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Stamp from 'lucide-react-native/icons/stamp';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {useTranslation} from 'react-i18next';
import {requestsApi} from '@api/requestsApi';
import FloatingButton from '@components/buttons/FloatingButton';
import QueryList from '@components/lists/QueryList';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {ROUTES} from '@navigation/routeNames';
import RequestSummaryCard from './RequestSummaryCard';

const EMPTY_STATES = {
  toMe: {icon: Stamp, hasAction: true},
  submitted: {icon: Send, hasAction: true},
  cc: {icon: Eye, hasAction: true},
  done: {icon: CheckCheck, hasAction: true},
  allPending: {icon: Hourglass},
  blocked: {icon: UserRoundCheck},
};

const renderRequest = ({item}) => <RequestSummaryCard request={item} />;

const RequestList = ({segment, searchQuery, ...listProps}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(requestsApi.endpoints.listRequests, {
    segment,
    query: searchQuery,
  });
  const {icon, hasAction} = EMPTY_STATES[segment];
  const createAction = {
    label: t('approvals.newRequest'),
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.templatePicker),
  };
  const hasFloatingButton = hasAction && query.items?.length > 0;
  return (
    <>
      <QueryList
        hasSeparateCards
        hasFloatingButton={hasFloatingButton}
        query={query}
        searchQuery={searchQuery}
        skeleton="cards"
        renderItem={renderRequest}
        emptyState={{
          icon,
          title: t(`approvals.empty.${segment}.title`),
          message: t(`approvals.empty.${segment}.message`),
          action: hasAction && createAction,
        }}
        {...listProps}
      />
      {hasFloatingButton && <FloatingButton {...createAction} />}
    </>
  );
};
export default RequestList;
