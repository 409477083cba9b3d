import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {departmentsApi} from '@api/departmentsApi';
import OptionRow from '@components/lists/OptionRow';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {useSearch} from '@hooks/useSearch';
import SearchableList from './SearchableList';
import Sheet from './Sheet';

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
    <Sheet
      ref={sheetRef}
      title={t('staff.department')}
      layout="list"
      onClose={onClose}>
      <SearchableList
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
      />
    </Sheet>
  );
};
export default DepartmentPickerSheet;
