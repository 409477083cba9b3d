import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';

/** Ends a partly loaded group, and loads its next page once it is viewable. */
const NextPageRow = ({query, isViewable}) => {
  const {t} = useTranslation();
  const loadNextPage = useEffectEvent(query.loadNextPage);
  const shouldLoad = isViewable && !query.isFetching && !query.error;

  useEffect(() => {
    if (shouldLoad) {
      loadNextPage();
    }
  }, [shouldLoad]);

  return (
    <Button
      label={t('common.loadMore')}
      variant="plain"
      isBusy={query.isFetchingNextPage}
      onPress={query.loadNextPage}
    />
  );
};
export default NextPageRow;
