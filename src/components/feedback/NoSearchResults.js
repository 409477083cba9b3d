import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState';

const NoSearchResults = ({searchQuery}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('states.noResults.title')}
      message={t('states.noResults.message', {query: searchQuery})}
    />
  );
};
export default NoSearchResults;
