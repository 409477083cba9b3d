import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import Chip from '@components/buttons/Chip';
import ChipGroup from '@components/buttons/ChipGroup';
import DepartmentPickerSheet from '@components/sheets/DepartmentPickerSheet';
import OptionSheet from '@components/sheets/OptionSheet';
import {useSheet} from '@hooks/useSheet';
import {buildOptions} from '@utils/options';
import {buildRoleOptions} from './roles';

const STATUSES = ['active', 'invited', 'deactivated'];
const NO_DEPARTMENT_ID = 'none';

/** Returns the parameters of `GET /users` for the `filters` of the chips. */
export const buildFilterParams = ({department, role, status}) =>
  department?.id === NO_DEPARTMENT_ID
    ? {hasDepartment: false, role, status}
    : {departmentId: department?.id, role, status};

const StaffFilterChips = ({filters, onChange}) => {
  const {t} = useTranslation();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const options = {
    role: buildRoleOptions(t),
    status: buildOptions(t, STATUSES, 'staff.statuses'),
  };
  const selectedLabels = {
    department: filters.department?.name,
    role: filters.role && t(`roles.${filters.role}`),
    status: filters.status && t(`staff.statuses.${filters.status}`),
  };

  return (
    <>
      <ChipGroup isScrollable>
        {Object.entries(selectedLabels).map(([name, selectedLabel]) => (
          <Chip
            key={name}
            label={selectedLabel ?? t(`staff.${name}`)}
            trailingIcon={ChevronDown}
            isSelected={selectedLabel !== undefined}
            onPress={() => openSheet(name)}
          />
        ))}
      </ChipGroup>
      {sheetName === 'department' && (
        <DepartmentPickerSheet
          extraOptions={[
            {id: null, name: t('common.all')},
            {id: NO_DEPARTMENT_ID, name: t('departments.none')},
          ]}
          selectedId={filters.department?.id ?? null}
          onChange={option =>
            onChange({...filters, department: option.id ? option : undefined})
          }
          onClose={closeSheet}
        />
      )}
      {sheetName in options && (
        <OptionSheet
          title={t(`staff.${sheetName}`)}
          options={[
            {value: undefined, label: t('common.all')},
            ...options[sheetName],
          ]}
          value={filters[sheetName]}
          onChange={value => onChange({...filters, [sheetName]: value})}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default StaffFilterChips;
