import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import OptionRow from '@components/lists/OptionRow';
import {useSearch} from '@hooks/useSearch';
import {searchTimezones} from '@utils/timezones';
import SearchSheet from './SearchSheet';

const TimezoneSheet = ({value, onChange, onClose}) => {
  const {t} = useTranslation();
  const sheetRef = useRef(null);
  const search = useSearch();
  const items = useMemo(
    () => searchTimezones(t, search.query, value),
    [search.query, t, value],
  );
  return (
    <SearchSheet
      ref={sheetRef}
      title={t('timezones.label')}
      search={search}
      searchPlaceholder={t('timezones.search')}
      query={{items}}
      renderItem={({item}) => (
        <OptionRow
          title={item.city}
          subtitle={item.offset}
          isSelected={item.id === value}
          onPress={() => sheetRef.current.closeSheet(() => onChange(item.id))}
        />
      )}
      onClose={onClose}
    />
  );
};
export default TimezoneSheet;
