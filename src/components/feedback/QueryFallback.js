import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {isNetworkError} from '@api/apiErrors';
import {getErrorMessage} from '@utils/errorMessages';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/**
 * The state of a query that has no data: loading, no longer available, offline
 * or failed. `skeleton` is a layout of `Skeleton`.
 * @param {{query: import('@hooks/useQueryState').QueryState}} props
 */
const QueryFallback = ({query, skeleton, ...emptyStateProps}) => {
  const {t} = useTranslation();
  if (query.isUnavailable) {
    return (
      <EmptyState
        icon={FileX}
        variant="grey"
        title={t('states.unavailable.title')}
        message={t('states.unavailable.message')}
        {...emptyStateProps}
      />
    );
  }
  if (!query.error) {
    return <Skeleton layout={skeleton} />;
  }
  const description = isNetworkError(query.error)
    ? {
        icon: WifiOff,
        variant: 'amber',
        title: t('states.offline.title'),
        message: t('states.offline.message'),
      }
    : {
        icon: TriangleAlert,
        variant: 'red',
        title: t('states.loadFailed'),
        message: getErrorMessage(query.error),
      };
  return (
    <EmptyState
      {...description}
      action={{
        label: t('common.retry'),
        icon: RotateCw,
        onPress: query.refetch,
      }}
      {...emptyStateProps}
    />
  );
};
export default QueryFallback;
