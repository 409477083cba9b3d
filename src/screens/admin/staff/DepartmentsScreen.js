import Network from 'lucide-react-native/icons/network';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {departmentsApi} from '@api/departmentsApi';
import FloatingButton from '@components/buttons/FloatingButton';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';
import ListRow from '@components/lists/ListRow';
import QueryList from '@components/lists/QueryList';
import IconTile from '@components/primitives/IconTile';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import MenuSheet from '@components/sheets/MenuSheet';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {useSheet} from '@hooks/useSheet';
import {useToast} from '@hooks/useToast';
import {getColorVariant} from '@theme';
import DepartmentFormSheet from './DepartmentFormSheet';

const DepartmentsScreen = () => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {sheetName, sheetData: department, openSheet, closeSheet} = useSheet();
  const query = usePagedQuery(departmentsApi.endpoints.listDepartments);
  const [deleteDepartment] =
    departmentsApi.endpoints.deleteDepartment.useMutation();
  const createAction = {
    label: t('departments.create'),
    icon: Plus,
    onPress: () => openSheet('form'),
  };

  const renderDepartment = ({item}) => (
    <ListRow
      leading={
        <IconTile icon={Network} variant={getColorVariant(item.id)} size={40} />
      }
      title={item.name}
      subtitle={t('departments.memberCount', {count: item.memberCount})}
      onPress={() => openSheet('menu', item)}
    />
  );

  return (
    <Screen header={<Header title={t('departments.title')} />}>
      <QueryList
        isSingleCard
        query={query}
        renderItem={renderDepartment}
        hasFloatingButton
        emptyState={{
          icon: Network,
          title: t('departments.empty.title'),
          message: t('departments.empty.message'),
          action: createAction,
        }}
      />
      {query.items?.length > 0 && <FloatingButton {...createAction} />}

      {sheetName === 'menu' && (
        <MenuSheet
          title={department.name}
          items={[
            {
              label: t('departments.rename'),
              icon: Pencil,
              needsConnection: true,
              onPress: () => openSheet('form', department),
            },
            {
              label: t('departments.delete'),
              icon: Trash,
              isDestructive: true,
              needsConnection: true,
              onPress: () => openSheet('delete', department),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'form' && (
        <DepartmentFormSheet department={department} onClose={closeSheet} />
      )}
      {sheetName === 'delete' && (
        <ConfirmSheet
          isDestructive
          icon={Trash}
          title={t('departments.deleteQuestion', {name: department.name})}
          message={
            department.memberCount > 0
              ? t('departments.deleteMessage', {count: department.memberCount})
              : t('departments.deleteEmptyMessage')
          }
          confirmLabel={t('departments.delete')}
          onConfirm={() => deleteDepartment(department.id).unwrap()}
          onSuccess={() => showToast(t('departments.deleted'))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};
export default DepartmentsScreen;
