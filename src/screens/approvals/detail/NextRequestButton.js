import {useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';
import {requestsApi} from '@api/requestsApi';
import Button from '@components/buttons/Button';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {ROUTES} from '@navigation/routeNames';

/** Opens the next request that awaits the user, or returns to the list if there is none. */
const NextRequestButton = ({requestId, style}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {items = [], isFetching} = usePagedQuery(
    requestsApi.endpoints.listRequests,
    {segment: 'toMe', query: ''},
  );
  const nextRequest = items.find(({id}) => id !== requestId);

  if (!nextRequest && !isFetching) {
    return (
      <Button
        icon={CheckCheck}
        label={t('approvals.detail.backToList')}
        variant="secondary"
        onPress={() =>
          navigation.popTo(ROUTES.tabs, {screen: ROUTES.approvals})
        }
        style={style}
      />
    );
  }
  return (
    <Button
      icon={ArrowRight}
      label={t('approvals.detail.nextRequest')}
      isBusy={!nextRequest}
      onPress={() =>
        navigation.replace(ROUTES.requestDetail, {requestId: nextRequest.id})
      }
      style={style}
    />
  );
};
export default NextRequestButton;
