import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Avatar from '@components/primitives/Avatar';
import PeoplePickerSheet from '@components/sheets/PeoplePickerSheet';
import OrderedListField, {upsertItem} from './OrderedListField';
import {buildStep, MAX_STEP_COUNT} from './templateValues';

const StepListEditor = props => {
  const {t} = useTranslation();
  const {value: steps, onChange} = props;
  // Equal to `steps.length` for a new step.
  const [editedIndex, setEditedIndex] = useState(null);

  const describeStep = ({approver}, index) => ({
    leading: <Avatar user={approver} />,
    title: approver.name,
    titleColor: approver.active ? 'text' : 'red',
    subtitle: [
      t('approvals.step', {order: index + 1}),
      approver.active
        ? approver.departmentName
        : t('approvals.statuses.deactivated'),
    ]
      .filter(Boolean)
      .join(' · '),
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
      onAdd={() => setEditedIndex(steps.length)}
      onEdit={(_step, index) => setEditedIndex(index)}
      {...props}>
      {editedIndex !== null && (
        <PeoplePickerSheet
          title={t('approvals.stepApprover', {order: editedIndex + 1})}
          value={steps[editedIndex]?.approver}
          onChange={setApprover}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </OrderedListField>
  );
};
export default StepListEditor;
