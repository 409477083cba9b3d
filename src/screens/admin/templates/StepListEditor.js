import {useTranslation} from 'react-i18next';
import Avatar from '@components/primitives/Avatar';
import PeoplePickerSheet from '@components/sheets/PeoplePickerSheet';
import {useSheet} from '@hooks/useSheet';
import {joinDetails} from '@utils/text';
import OrderedListField from './OrderedListField';
import {buildStep, MAX_STEP_COUNT, upsertItem} from './templateFormValues';

const StepListEditor = props => {
  const {t} = useTranslation();
  const {value: steps, onChange} = props;
  // `editedIndex` equals `steps.length` for a new step.
  const {sheetName, sheetData: editedIndex, openSheet, closeSheet} = useSheet();

  const describeStep = ({approver}, index) => ({
    leading: <Avatar user={approver} />,
    title: approver.name,
    titleColor: approver.active ? 'text' : 'red',
    subtitle: joinDetails([
      t('approvals.step', {order: index + 1}),
      approver.active
        ? approver.departmentName
        : t('approvals.statuses.deactivated'),
    ]),
  });

  const setApprover = approver =>
    onChange(
      upsertItem(steps, {...(steps[editedIndex] ?? buildStep()), approver}),
    );

  return (
    <OrderedListField
      label={t('templates.editor.steps')}
      hint={t('templates.editor.stepsHint')}
      addLabel={t('templates.editor.addStep')}
      maxCount={MAX_STEP_COUNT}
      describeItem={describeStep}
      onAdd={() => openSheet('approver', steps.length)}
      onEdit={(_step, index) => openSheet('approver', index)}
      {...props}>
      {sheetName === 'approver' && (
        <PeoplePickerSheet
          title={t('approvals.stepApprover', {order: editedIndex + 1})}
          value={steps[editedIndex]?.approver}
          onChange={setApprover}
          onClose={closeSheet}
        />
      )}
    </OrderedListField>
  );
};
export default StepListEditor;
