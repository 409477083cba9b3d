import BellRing from 'lucide-react-native/icons/bell-ring';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {requestsApi} from '@api/requestsApi';
import Button from '@components/buttons/Button';
import AppText from '@components/primitives/AppText';
import {useCurrentTime} from '@hooks/useCurrentTime';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {useIsOffline} from '@hooks/useIsOffline';
import {useOnlineAction} from '@hooks/useOnlineAction';

/** @param {{request: import('@api/generated/schema').RequestResponse}} props */
const RemindButton = ({request, style}) => {
  const {t} = useTranslation();
  const {formatTime} = useDateFormatter();
  const currentTime = useCurrentTime();
  const isOffline = useIsOffline();
  const runAction = useOnlineAction();
  const [remindApprover, {isLoading}] =
    requestsApi.endpoints.remindApprover.useMutation();
  const {currentApprover, nextReminderAt} = request;
  const isRateLimited =
    nextReminderAt !== null && currentTime < Date.parse(nextReminderAt);

  const sendReminder = () =>
    runAction(
      () => remindApprover({requestId: request.id}).unwrap(),
      t('approvals.remind.success', {name: currentApprover.name}),
    );

  return (
    <>
      <Button
        icon={BellRing}
        label={t('approvals.remind.label')}
        isBusy={isLoading}
        isDisabled={isOffline || isRateLimited || !currentApprover.active}
        onPress={sendReminder}
        style={style}
      />
      {isRateLimited && (
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.hint}>
          {t('approvals.remind.availableAt', {
            time: formatTime(nextReminderAt),
          })}
        </AppText>
      )}
    </>
  );
};
export default RemindButton;

const styles = StyleSheet.create({hint: {width: '100%'}});
