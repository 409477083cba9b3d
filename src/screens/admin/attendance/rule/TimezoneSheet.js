import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import OptionRow from '@components/lists/OptionRow';
import SearchableList from '@components/sheets/SearchableList';
import Sheet from '@components/sheets/Sheet';
import {useSearch} from '@hooks/useSearch';
import {matchesQuery} from '@utils/text';
import {formatTimezone, listTimezones} from './timezones';

const TimezoneSheet = ({value, onChange, onClose}) => {
  const {t} = useTranslation();
  const sheetRef = useRef(null);
  const search = useSearch();
  const options = useMemo(
    () => listTimezones(value).map(id => ({id, label: formatTimezone(id)})),
    [value],
  );
  const items = options.filter(({id, label}) =>
    matchesQuery(`${label} ${id}`, search.query),
  );
  return (
    <Sheet
      ref={sheetRef}
      title={t('attendance.rule.timezone')}
      layout="list"
      onClose={onClose}>
      <SearchableList
        search={search}
        searchPlaceholder={t('attendance.rule.searchTimezones')}
        query={{items}}
        renderItem={({item: {id, label}}) => (
          <OptionRow
            title={label}
            subtitle={id}
            isSelected={id === value}
            onPress={() => sheetRef.current.closeSheet(() => onChange(id))}
          />
        )}
      />
    </Sheet>
  );
};
export default TimezoneSheet;
