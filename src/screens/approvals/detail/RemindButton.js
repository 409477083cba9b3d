import BellRing from 'lucide-react-native/icons/bell-ring';
import {useTranslation} from 'react-i18next';
import {requestsApi} from '@api/requestsApi';
import Button from '@components/buttons/Button';
import {useIsOffline} from '@hooks/useIsOffline';
import {useOnlineAction} from '@hooks/useOnlineAction';
import {useIsReminderRateLimited} from './useIsReminderRateLimited';

/** @param {{request: import('@api/generated/schema').RequestResponse}} props */
const RemindButton = ({request, style}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const runAction = useOnlineAction();
  const [remindApprover, {isLoading}] =
    requestsApi.endpoints.remindApprover.useMutation();
  const {currentApprover} = request;
  const isRateLimited = useIsReminderRateLimited(request);

  const sendReminder = () =>
    runAction(
      () => remindApprover({requestId: request.id}).unwrap(),
      t('approvals.remind.success', {name: currentApprover.name}),
    );

  return (
    <Button
      icon={BellRing}
      label={t('approvals.remind.label')}
      isBusy={isLoading}
      isDisabled={isOffline || isRateLimited || !currentApprover.active}
      onPress={sendReminder}
      style={style}
    />
  );
};
export default RemindButton;
