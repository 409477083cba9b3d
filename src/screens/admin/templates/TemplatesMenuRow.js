import {useNavigation} from '@react-navigation/native';
import Workflow from 'lucide-react-native/icons/workflow';
import {useTranslation} from 'react-i18next';
import {templatesApi} from '@api/templatesApi';
import ListRow from '@components/lists/ListRow';
import Badge from '@components/primitives/Badge';
import IconTile from '@components/primitives/IconTile';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {ROUTES} from '@navigation/routeNames';

/** The Admin section's row, which warns of steps whose approver is deactivated. */
const TemplatesMenuRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: counts} = useCachedQuery(
    templatesApi.endpoints.getTemplateCounts,
  );
  const blockedCount = counts
    ? counts.blockedTemplateCount + counts.blockedRequestCount
    : 0;
  return (
    <ListRow
      leading={<IconTile icon={Workflow} variant="violet" />}
      title={t('templates.title')}
      value={blockedCount > 0 ? undefined : counts?.activeTemplateCount}
      badge={
        blockedCount > 0 && (
          <Badge
            variant="amber"
            label={t('templates.blockedCount', {count: blockedCount})}
          />
        )
      }
      onPress={() => navigation.navigate(ROUTES.templates)}
    />
  );
};
export default TemplatesMenuRow;
