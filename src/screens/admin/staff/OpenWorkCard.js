import CircleCheck from 'lucide-react-native/icons/circle-check';
import Folder from 'lucide-react-native/icons/folder';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Stamp from 'lucide-react-native/icons/stamp';
import Workflow from 'lucide-react-native/icons/workflow';
import {useTranslation} from 'react-i18next';
import CardGroup from '@components/cards/CardGroup';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';

const GROUP_ICONS = {
  tasks: {icon: SquareCheckBig, variant: 'blue'},
  projects: {icon: Folder, variant: 'green'},
  requests: {icon: Stamp, variant: 'amber'},
  templates: {icon: Workflow, variant: 'violet'},
};

export const hasOpenWork = openWork =>
  Object.values(openWork).some(({count}) => count > 0);

/** @param {{openWork: import('@api/generated/schema').OpenWork}} props */
const OpenWorkCard = ({openWork}) => {
  const {t} = useTranslation();

  const renderGroup = ([name, {count, titles}]) =>
    count > 0 && (
      <ListRow
        key={name}
        leading={<IconTile {...GROUP_ICONS[name]} />}
        title={t(`staff.openWork.${name}`, {count})}
        subtitle={
          titles.join(t('common.listSeparator')) +
          (count > titles.length ? '…' : '')
        }
      />
    );

  return (
    <CardGroup>
      {hasOpenWork(openWork) ? (
        Object.entries(openWork).map(renderGroup)
      ) : (
        <ListRow
          leading={<IconTile icon={CircleCheck} variant="grey" />}
          title={t('staff.openWork.none')}
          titleColor="textMuted"
        />
      )}
    </CardGroup>
  );
};
export default OpenWorkCard;
