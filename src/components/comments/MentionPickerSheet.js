import AtSign from 'lucide-react-native/icons/at-sign';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {commentsApi} from '@api/commentsApi';
import ListRow from '@components/lists/ListRow';
import Avatar from '@components/primitives/Avatar';
import SearchSheet from '@components/sheets/SearchSheet';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {useSearch} from '@hooks/useSearch';

/**
 * Lists the colleagues who can see `parent`.
 * @param {{parent: import('@api/commentsApi').CommentParent}} props
 */
const MentionPickerSheet = ({parent, onSelect, onClose}) => {
  const {t} = useTranslation();
  const sheetRef = useRef(null);
  const search = useSearch();
  const query = usePagedQuery(commentsApi.endpoints.listMentionableUsers, {
    ...parent,
    query: search.query,
  });

  const renderUser = ({item: user}) => (
    <ListRow
      leading={<Avatar user={user} size={36} />}
      title={user.name}
      hasChevron={false}
      onPress={() => sheetRef.current.closeSheet(() => onSelect(user))}
    />
  );

  return (
    <SearchSheet
      ref={sheetRef}
      title={t('comments.mention')}
      search={search}
      searchPlaceholder={t('people.search')}
      query={query}
      renderItem={renderUser}
      emptyState={{
        icon: AtSign,
        title: t('comments.nobodyToMention.title'),
        message: t('comments.nobodyToMention.message'),
      }}
      onClose={onClose}
    />
  );
};
export default MentionPickerSheet;
