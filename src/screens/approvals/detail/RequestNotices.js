import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import {getPendingSteps} from './steps';

/**
 * Banners for an action conflict and for a deactivated approver.
 * @param {{request: import('@api/generated/schema').RequestResponse}} props
 */
const RequestNotices = ({request, hasConflict, onReassign}) => {
  const {t} = useTranslation();
  const canReassign = request.allowedActions.includes('reassign');
  const blockedStep = getPendingSteps(request).find(
    ({approver}) => !approver.active,
  );
  return (
    <>
      {hasConflict && (
        <Notice
          isBanner
          variant="amber"
          message={t(`approvals.conflicts.${request.state}`, {
            submitter: request.submitter.name,
            approver: request.steps[request.currentStep - 1].approver.name,
            order: request.currentStep,
          })}
        />
      )}
      {blockedStep && (
        <Notice
          isBanner
          variant="amber"
          message={t(
            canReassign
              ? 'approvals.detail.blocked'
              : 'approvals.detail.blockedAskAdmin',
            {
              name: blockedStep.approver.name,
              order: blockedStep.order,
            },
          )}
          action={
            canReassign && {
              label: t('approvals.reassign.action'),
              onPress: () => onReassign(blockedStep),
            }
          }
        />
      )}
    </>
  );
};
export default RequestNotices;
