import {useTranslation} from 'react-i18next';
import AppText from '@components/primitives/AppText';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {useIsReminderRateLimited} from './useIsReminderRateLimited';

/** @param {{request: import('@api/generated/schema').RequestResponse}} props */
const NextReminderHint = ({request}) => {
  const {t} = useTranslation();
  const {formatTime} = useDateFormatter();
  const isRateLimited = useIsReminderRateLimited(request);
  return isRateLimited ? (
    <AppText variant="caption" color="textMuted" align="center">
      {t('approvals.remind.availableAt', {
        time: formatTime(request.nextReminderAt),
      })}
    </AppText>
  ) : null;
};
export default NextReminderHint;
