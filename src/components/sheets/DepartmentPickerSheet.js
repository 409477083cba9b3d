import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {departmentsApi} from '@api/departmentsApi';
import OptionRow from '@components/lists/OptionRow';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {useSearch} from '@hooks/useSearch';
import SearchSheet from './SearchSheet';

/**
 * Picks a department or one of `extraOptions`, which are `{id, name}` rows such
 * as "No department". `onChange` receives the row after the sheet has closed.
 */
const DepartmentPickerSheet = ({
  extraOptions,
  selectedId,
  onChange,
  onClose,
}) => {
  const {t} = useTranslation();
  const sheetRef = useRef(null);
  const search = useSearch();
  const query = usePagedQuery(departmentsApi.endpoints.listDepartments, {
    query: search.query,
  });
  const leadingRows = search.query ? [] : extraOptions;

  return (
    <SearchSheet
      ref={sheetRef}
      title={t('staff.department')}
      search={search}
      searchPlaceholder={t('departments.search')}
      query={query}
      rows={query.items && [...leadingRows, ...query.items]}
      renderItem={({item}) => (
        <OptionRow
          title={item.name}
          isSelected={item.id === selectedId}
          onPress={() => sheetRef.current.closeSheet(() => onChange(item))}
        />
      )}
      onClose={onClose}
    />
  );
};
export default DepartmentPickerSheet;
