import {useTranslation} from 'react-i18next';
import FieldRow from '@components/inputs/FieldRow';
import SegmentedField from '@components/inputs/SegmentedField';
import SelectField from '@components/inputs/SelectField';
import TextField from '@components/inputs/TextField';
import FormScreen from '@components/layout/FormScreen';
import DepartmentPickerSheet from '@components/sheets/DepartmentPickerSheet';
import OptionSheet from '@components/sheets/OptionSheet';
import {LOCALES} from '@constants/locales';
import {useSheet} from '@hooks/useSheet';
import {buildOptions} from '@utils/options';
import InvitationPreview, {isValidEntry} from './InvitationPreview';
import {buildRoleOptions} from './roles';
import {useInvitationForm} from './useInvitationForm';
import {useInvitationPreview} from './useInvitationPreview';

const summarizeEntries = (t, entries) => {
  const validCount = entries.filter(isValidEntry).length;
  const skippedCount = entries.length - validCount;
  return t(
    skippedCount > 0 ? 'invitations.summaryWithSkipped' : 'invitations.summary',
    {validCount, skippedCount},
  );
};

const InviteStaffScreen = () => {
  const {t} = useTranslation();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const form = useInvitationForm();
  const {text, role, department} = form.values;
  const {entries, inputError} = useInvitationPreview(text);

  return (
    <FormScreen
      title={t('invitations.title')}
      form={form}
      submitLabel={t('invitations.send')}>
      <TextField
        {...form.bindField('text')}
        label={t('invitations.addresses')}
        placeholder={t('invitations.placeholder')}
        hint={
          entries.length > 0
            ? summarizeEntries(t, entries)
            : t('invitations.hint')
        }
        error={form.errors.text ?? inputError}
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FieldRow>
        <SelectField
          label={t('staff.role')}
          text={t(`roles.${role}`)}
          onPress={() => openSheet('role')}
        />
        <SelectField
          label={t('staff.department')}
          text={department?.name}
          placeholder={t('common.none')}
          onPress={() => openSheet('department')}
        />
      </FieldRow>
      <SegmentedField
        label={t('invitations.language')}
        options={buildOptions(t, LOCALES, 'languages')}
        {...form.bindField('locale')}
      />
      {entries.length > 0 && <InvitationPreview entries={entries} />}

      {sheetName === 'role' && (
        <OptionSheet
          title={t('staff.role')}
          options={buildRoleOptions(t)}
          onClose={closeSheet}
          {...form.bindField('role')}
        />
      )}
      {sheetName === 'department' && (
        <DepartmentPickerSheet
          extraOptions={[{id: null, name: t('departments.none')}]}
          selectedId={department?.id ?? null}
          onChange={option =>
            form.setValue('department', option.id ? option : null)
          }
          onClose={closeSheet}
        />
      )}
    </FormScreen>
  );
};
export default InviteStaffScreen;
