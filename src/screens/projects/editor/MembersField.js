import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import IconButton from '@components/buttons/IconButton';
import CardGroup from '@components/cards/CardGroup';
import Field from '@components/inputs/Field';
import AddRow from '@components/lists/AddRow';
import ListRow from '@components/lists/ListRow';
import Avatar from '@components/primitives/Avatar';
import Badge from '@components/primitives/Badge';
import IconTile from '@components/primitives/IconTile';
import PeoplePickerSheet from '@components/sheets/PeoplePickerSheet';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useSheet} from '@hooks/useSheet';

/** `value` lists the members of a new project other than the current user. */
const MembersField = ({value: members, onChange, error}) => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {sheetName, openSheet, closeSheet} = useSheet();

  return (
    <Field
      label={t('projects.fields.members')}
      hint={t('projects.editor.membersHint')}
      error={error}>
      <CardGroup>
        <AddRow
          leading={<IconTile icon={UserPlus} />}
          title={t('projects.members.add')}
          onPress={() => openSheet('members')}
        />
        <ListRow
          leading={<Avatar user={user} />}
          title={user.name}
          trailing={
            <Badge variant="blue" label={t('projects.fields.manager')} />
          }
        />
        {members.map(member => (
          <ListRow
            key={member.id}
            leading={<Avatar user={member} />}
            title={member.name}
            subtitle={member.departmentName}
            trailing={
              <IconButton
                icon={X}
                size={18}
                color="textMuted"
                label={t('projects.editor.removeMember', {name: member.name})}
                onPress={() =>
                  onChange(members.filter(({id}) => id !== member.id))
                }
              />
            }
          />
        ))}
      </CardGroup>
      {sheetName === 'members' && (
        <PeoplePickerSheet
          isMultiple
          title={t('projects.members.add')}
          excludedIds={[user.id]}
          value={members}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
};
export default MembersField;
