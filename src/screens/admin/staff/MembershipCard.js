import Network from 'lucide-react-native/icons/network';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import {useTranslation} from 'react-i18next';
import {usersApi} from '@api/usersApi';
import CardGroup from '@components/cards/CardGroup';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import DepartmentPickerSheet from '@components/sheets/DepartmentPickerSheet';
import OptionSheet from '@components/sheets/OptionSheet';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useOnlineAction} from '@hooks/useOnlineAction';
import {useSheet} from '@hooks/useSheet';
import {buildRoleOptions} from './roles';

/**
 * A member's department and role, each saved as soon as it is chosen.
 * @param {{member: import('@api/generated/schema').StaffMember}} props
 */
const MembershipCard = ({member}) => {
  const {t} = useTranslation();
  const isCurrentUser = useCurrentUser().id === member.id;
  const runAction = useOnlineAction();
  const {sheetName, sheetData, openSheet, closeSheet} = useSheet();
  const [updateUser] = usersApi.endpoints.updateUser.useMutation();

  const updateMember = changes =>
    updateUser({userId: member.id, ...changes}).unwrap();
  const saveChanges = changes =>
    runAction(() => updateMember(changes), t('common.saved'));
  const changeRole = role =>
    isCurrentUser && role !== 'admin'
      ? openSheet('ownRole', {role})
      : saveChanges({role});

  return (
    <>
      <CardGroup>
        <ListRow
          leading={<IconTile icon={Network} variant="green" />}
          title={t('staff.department')}
          subtitle={member.departmentName ?? t('common.none')}
          onPress={() => openSheet('department')}
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} variant="violet" />}
          title={t('staff.role')}
          subtitle={t(`roles.${member.role}`)}
          onPress={() => openSheet('role')}
        />
      </CardGroup>
      {sheetName === 'department' && (
        <DepartmentPickerSheet
          extraOptions={[{id: null, name: t('departments.none')}]}
          selectedId={member.departmentId}
          onChange={({id}) => saveChanges({departmentId: id})}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'role' && (
        <OptionSheet
          title={t('staff.role')}
          options={buildRoleOptions(t)}
          value={member.role}
          onChange={changeRole}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'ownRole' && (
        <ConfirmSheet
          isDestructive
          icon={ShieldOff}
          title={t('staff.ownRole.title')}
          message={t('staff.ownRole.message')}
          confirmLabel={t('staff.ownRole.confirm')}
          onConfirm={() => updateMember(sheetData)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default MembershipCard;
