import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import {useTranslation} from 'react-i18next';
import {requestsApi} from '@api/requestsApi';
import MenuSheet from '@components/sheets/MenuSheet';
import PeoplePickerSheet from '@components/sheets/PeoplePickerSheet';
import {useOnlineAction} from '@hooks/useOnlineAction';
import {getPendingSteps} from './steps';

/**
 * The sheets in which an admin picks a pending step and then its new approver.
 * @param {{request: import('@api/generated/schema').RequestResponse}} props
 */
const ReassignSheets = ({request, sheet}) => {
  const {t} = useTranslation();
  const runAction = useOnlineAction();
  const [reassignRequestStep] =
    requestsApi.endpoints.reassignRequestStep.useMutation();
  const {sheetName, sheetData: selectedStep, openSheet, closeSheet} = sheet;

  const reassignStep = ({id: approverId, name}) =>
    runAction(
      () =>
        reassignRequestStep({
          requestId: request.id,
          step: selectedStep.order,
          approverId,
        }).unwrap(),
      t('approvals.reassign.success', {name}),
    );

  return (
    <>
      {sheetName === 'pendingSteps' && (
        <MenuSheet
          title={t('approvals.reassign.title')}
          items={getPendingSteps(request).map(step => ({
            icon: UserRoundPen,
            label: t('approvals.step', {order: step.order}),
            description: step.approver.name,
            needsConnection: true,
            onPress: () => openSheet('newApprover', step),
          }))}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'newApprover' && (
        <PeoplePickerSheet
          title={t('approvals.stepApprover', {order: selectedStep.order})}
          excludedIds={[selectedStep.approverId]}
          onChange={reassignStep}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default ReassignSheets;
