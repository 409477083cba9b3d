import {useTranslation} from 'react-i18next';
import ListRow from '@components/lists/ListRow';
import Avatar from '@components/primitives/Avatar';
import Badge from '@components/primitives/Badge';
import {joinDetails} from '@utils/text';

/** @param {{member: import('@api/generated/schema').ProjectMemberResponse}} props */
const MemberRow = ({member, isManager, onPress}) => {
  const {t} = useTranslation();
  const details = [
    member.active ? member.departmentName : t('projects.members.deactivated'),
    member.openTaskCount > 0
      ? t('projects.members.openTaskCount', {count: member.openTaskCount})
      : t('projects.members.noOpenTasks'),
  ];
  return (
    <ListRow
      leading={<Avatar user={member} size={40} />}
      title={member.name}
      subtitle={joinDetails(details)}
      trailing={
        isManager && (
          <Badge variant="blue" label={t('projects.fields.manager')} />
        )
      }
      onPress={onPress}
    />
  );
};
export default MemberRow;
