import {templatesApi} from '@api/templatesApi';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {usePagedQuery} from '@hooks/usePagedQuery';

/**
 * Queries one template. Until that answers, `data` is the template's copy in
 * the list of `listParams`, so that a form opens at once, also offline.
 */
export const useTemplate = (templateId, listParams) => {
  const skip = !templateId;
  const query = useCachedQuery(templatesApi.endpoints.getTemplate, templateId, {
    skip,
  });
  const {items} = usePagedQuery(
    templatesApi.endpoints.listTemplates,
    listParams,
    {
      skip,
      refetchOnMountOrArgChange: false,
    },
  );
  const listedTemplate = items?.find(({id}) => id === templateId);
  const hasResponse =
    !query.isFetching && (!query.error || query.isUnavailable);
  return hasResponse ? query : {...query, data: listedTemplate ?? query.data};
};
