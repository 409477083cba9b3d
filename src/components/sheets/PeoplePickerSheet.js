import Users from 'lucide-react-native/icons/users';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usersApi} from '@api/usersApi';
import Button from '@components/buttons/Button';
import OptionRow from '@components/lists/OptionRow';
import Avatar from '@components/primitives/Avatar';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {useSearch} from '@hooks/useSearch';
import {joinDetails, matchesQuery} from '@utils/text';
import SearchSheet from './SearchSheet';

/** @typedef {import('@api/generated/schema').UserSummary} UserSummary */

const usePeopleQuery = (people, searchQuery) => {
  const staffQuery = usePagedQuery(
    usersApi.endpoints.listUsers,
    {active: true, query: searchQuery},
    {skip: people !== undefined},
  );
  return people
    ? {items: people.filter(({name}) => matchesQuery(name, searchQuery))}
    : staffQuery;
};

/**
 * Picks one person, or several when `isMultiple`.
 *
 * @param {object} props
 * @param {UserSummary[]} [props.people] The candidates; by default, all active staff.
 * @param {string[]} [props.excludedIds]
 * @param {UserSummary | UserSummary[]} [props.value] The current choice.
 *   `onChange` receives the same shape, after the sheet has closed.
 */
const PeoplePickerSheet = ({
  title,
  people,
  excludedIds = [],
  isMultiple = false,
  value,
  onChange,
  onClose,
}) => {
  const {t} = useTranslation();
  const sheetRef = useRef(null);
  const search = useSearch();
  const query = usePeopleQuery(people, search.query);
  const [selection, setSelection] = useState([value ?? []].flat());

  const isSelected = person => selection.some(({id}) => id === person.id);
  const commitValue = newValue =>
    sheetRef.current.closeSheet(() => onChange(newValue));
  const togglePerson = person =>
    setSelection(
      isSelected(person)
        ? selection.filter(({id}) => id !== person.id)
        : [...selection, person],
    );

  const renderPerson = ({item: person}) => (
    <OptionRow
      leading={<Avatar user={person} size={36} />}
      title={person.name}
      subtitle={joinDetails([person.departmentName, person.email])}
      isMultiple={isMultiple}
      isSelected={isSelected(person)}
      onPress={() => (isMultiple ? togglePerson(person) : commitValue(person))}
    />
  );
  const footer = isMultiple && (
    <Button
      label={
        selection.length > 0
          ? t('people.doneWithCount', {count: selection.length})
          : t('common.done')
      }
      onPress={() => commitValue(selection)}
    />
  );

  return (
    <SearchSheet
      ref={sheetRef}
      title={title}
      footer={footer}
      search={search}
      searchPlaceholder={t('people.search')}
      query={query}
      rows={query.items?.filter(({id}) => !excludedIds.includes(id))}
      renderItem={renderPerson}
      emptyState={{
        icon: Users,
        title: t('people.empty.title'),
        message: t('people.empty.message'),
      }}
      onClose={onClose}
    />
  );
};
export default PeoplePickerSheet;
