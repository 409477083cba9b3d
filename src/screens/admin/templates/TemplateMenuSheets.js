import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {templatesApi} from '@api/templatesApi';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import MenuSheet from '@components/sheets/MenuSheet';
import {useOnlineAction} from '@hooks/useOnlineAction';
import {useToast} from '@hooks/useToast';

/** A template's menu and its delete confirmation. `sheet.sheetData` is the template. */
const TemplateMenuSheets = ({sheet, onEdit}) => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const runAction = useOnlineAction();
  const [updateTemplate] = templatesApi.endpoints.updateTemplate.useMutation();
  const [deleteTemplate] = templatesApi.endpoints.deleteTemplate.useMutation();
  const {sheetName, sheetData: template, openSheet, closeSheet} = sheet;

  if (sheetName === 'delete') {
    return (
      <ConfirmSheet
        isDestructive
        icon={Trash}
        title={t('templates.delete.title', {name: template.name})}
        message={t('templates.delete.message')}
        confirmLabel={t('templates.delete.confirm')}
        onConfirm={() => deleteTemplate(template.id).unwrap()}
        onSuccess={() => showToast(t('templates.delete.success'))}
        onClose={closeSheet}
      />
    );
  }
  if (sheetName !== 'menu') {
    return null;
  }

  const toggleKey = template.active ? 'deactivate' : 'activate';
  const toggleActive = () =>
    runAction(
      () =>
        updateTemplate({id: template.id, active: !template.active}).unwrap(),
      t(`templates.menu.${toggleKey}.success`),
    );
  const items = [
    {label: t('common.edit'), icon: Pencil, onPress: () => onEdit(template.id)},
    {
      label: t(`templates.menu.${toggleKey}.label`),
      description: t(`templates.menu.${toggleKey}.description`),
      icon: template.active ? CirclePause : CirclePlay,
      needsConnection: true,
      onPress: toggleActive,
    },
    !template.isInUse && {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      needsConnection: true,
      onPress: () => openSheet('delete', template),
    },
  ];
  return <MenuSheet title={template.name} items={items} onClose={closeSheet} />;
};
export default TemplateMenuSheets;
